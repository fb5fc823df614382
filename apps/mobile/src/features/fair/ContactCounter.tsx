import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/controls/Button';
import { StatusNote } from '../links/StatusNote';
import { useContacts } from './use-contacts';

export function ContactCounter({ linkId, onPress }: { linkId: string; onPress: () => void }) {
  const { t } = useTranslation();
  const { contacts, failure } = useContacts(linkId);
  return (
    <>
      {failure && (
        <StatusNote
          icon="cloud-off"
          message={t(failure.code === 'network' ? 'fair.counterOffline' : 'fair.counterOutdated')}
        />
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
