import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isRefusal, type Failure } from '../../errors/app-error';
import { FailureBanner } from '../../errors/FailureBanner';
import { MissingRecordScreen } from '../../navigation/MissingRecordScreen';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/store';
import { Banner } from '../../ui/Banner';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/screen/Screen';
import { SheetList } from '../../ui/sheet/SheetList';
import { Text } from '../../ui/Text';
import { selectLink } from '../links/link-selectors';
import { PendingListScreen } from '../links/PendingListScreen';
import { ContactRow } from './ContactRow';
import { ExportButtons } from './ExportButtons';
import { getFairName } from './fair-name';
import { useContacts } from './use-contacts';

interface OutdatedContactsNoticeProps {
  failure: Failure;
  onRetry: () => void;
}

function OutdatedContactsNotice({ failure, onRetry }: OutdatedContactsNoticeProps) {
  const { t } = useTranslation();
  if (failure.code === 'network') {
    return <Banner icon="cloud-off" message={t('fair.contactsOffline')} />;
  }
  return <FailureBanner failure={failure} onRetry={isRefusal(failure) ? undefined : onRetry} />;
}

export function ContactsScreen({ route }: ScreenProps<'Contacts'>) {
  const { t } = useTranslation();
  const link = useAppSelector((state) => selectLink(state, route.params.linkId));
  const { contacts, failure, removeContact, retryLoad } = useContacts(route.params.linkId);
  if (!link) return <MissingRecordScreen />;
  if (!contacts) return <PendingListScreen failure={failure} onRetry={retryLoad} />;

  const fairName = getFairName(link);
  return (
    <Screen
      isScrollable={false}
      footer={contacts.length > 0 && <ExportButtons fairName={fairName} contacts={contacts} />}
    >
      <SheetList
        data={contacts}
        renderRow={(contact) => <ContactRow contact={contact} onDelete={removeContact} />}
        ListHeaderComponent={
          <>
            <View>
              <Text variant="heading">{fairName}</Text>
              <Text variant="secondary" color="textMuted" isTabular>
                {t('fair.contactCount', { count: contacts.length })}
              </Text>
            </View>
            {failure && <OutdatedContactsNotice failure={failure} onRetry={retryLoad} />}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="users"
            title={t('fair.noContactsTitle')}
            message={t('fair.noContactsMessage')}
          />
        }
      />
    </Screen>
  );
}
