import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/controls/Button';
import { Text } from '../../ui/Text';
import { useContacts } from './use-contacts';

export function ContactCounter({ linkId, onPress }: { linkId: string; onPress: () => void }) {
  const { t } = useTranslation();
  const { contacts, failure } = useContacts(linkId);
  return (
    <>
      {failure && (
        <Text variant="secondary" color="textMuted" isCentered>
          {t(failure.code === 'network' ? 'fair.counterOffline' : 'fair.counterOutdated')}
        </Text>
      )}
      <Button
        variant="secondary"
        icon="users"
        label={
          contacts
            ? t('fair.contactCount', { count: contacts.length })
            : t('navigation.titles.Contacts')
        }
        onPress={onPress}
      />
    </>
  );
}
