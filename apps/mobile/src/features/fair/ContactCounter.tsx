import type { Link } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/controls/Button';
import { StatusNote } from '../links/StatusNote';
import { useLinkState } from '../links/use-link-state';
import { useContacts } from './use-contacts';

export function ContactCounter({ link, onPress }: { link: Link; onPress: () => void }) {
  const { t } = useTranslation();
  const { contacts, failure } = useContacts(link.id);
  const isActive = useLinkState(link) === 'active';
  const isOffline = failure?.code === 'network';
  return (
    <>
      {failure && (
        <StatusNote
          icon="cloud-off"
          message={t(isOffline && isActive ? 'fair.counterOffline' : 'fair.counterOutdated')}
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
