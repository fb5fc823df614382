import { DEFAULT_LINK_DURATION_DAYS, type Link } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAccount } from '../../../account/AccountContext';
import { useAction } from '../../../errors/use-action';
import { MissingRecordScreen } from '../../../navigation/MissingRecordScreen';
import { useAppNavigation, type ScreenProps } from '../../../navigation/routes';
import { useDiscardConfirmation } from '../../../navigation/use-discard-confirmation';
import { useAppSelector } from '../../../store/store';
import { useToday } from '../../../ui/form/use-today';
import { useZodForm } from '../../../ui/form/use-zod-form';
import { ListRow } from '../../../ui/rows/ListRow';
import { Screen } from '../../../ui/screen/Screen';
import { Sheet } from '../../../ui/sheet/Sheet';
import { SheetContent } from '../../../ui/sheet/SheetContent';
import { SensitiveDataSummary } from '../../redaction/detection/SensitiveDataSummary';
import { selectLink } from '../link-selectors';
import { LinkBadges } from '../LinkBadges';
import { updateLink } from '../links-api';
import { OnlineActionButton } from '../OnlineActionButton';
import { useSelectedDocuments } from '../use-selected-documents';
import { extendLastDay } from './extend-last-day';
import { LastDayField } from './LastDayField';
import { createLastDaySchema } from './link-form';

export function LinkExpiryScreen({ route }: ScreenProps<'LinkExpiry'>) {
  const link = useAppSelector((state) => selectLink(state, route.params.linkId));
  return link ? <ExpiryForm link={link} /> : <MissingRecordScreen />;
}

function ExpiryForm({ link }: { link: Link }) {
  const { t } = useTranslation();
  const account = useAccount();
  const navigation = useAppNavigation();
  const today = useToday();
  const { documentIds, hideAge, hideGender } = link;
  const documents = useSelectedDocuments(documentIds);
  const { control, formState, handleSubmit } = useZodForm(
    z.object({ lastDay: createLastDaySchema(today) }),
    { lastDay: extendLastDay(link.lastDay, DEFAULT_LINK_DURATION_DAYS, today) },
  );
  const markSaved = useDiscardConfirmation(formState.isDirty);
  const saveAction = useAction(
    handleSubmit(async ({ lastDay }) => {
      await updateLink(account, link.id, { expiresAt: lastDay });
      markSaved();
      if (navigation.isFocused()) navigation.goBack();
    }),
  );

  const footer = (
    <>
      <SensitiveDataSummary documents={documents} hideAge={hideAge} hideGender={hideGender} />
      <OnlineActionButton label={t('common.save')} action={saveAction} />
    </>
  );
  return (
    <Screen footer={footer}>
      <Sheet>
        <ListRow title={link.label} subtitle={t('links.editor.extendHint')}>
          <LinkBadges link={link} />
        </ListRow>
        <SheetContent>
          <LastDayField control={control} name="lastDay" currentLastDay={link.lastDay} />
        </SheetContent>
      </Sheet>
    </Screen>
  );
}
