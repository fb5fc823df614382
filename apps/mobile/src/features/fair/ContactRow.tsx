import type { Contact } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FailureBanner } from '../../errors/FailureBanner';
import { useAction } from '../../errors/use-action';
import { useFormatters } from '../../i18n/use-formatters';
import { Chip } from '../../ui/controls/Chip';
import { IconButton } from '../../ui/controls/IconButton';
import { ListRow } from '../../ui/rows/ListRow';
import { Text } from '../../ui/Text';
import { useConfirmation } from '../../ui/use-confirmation';
import { useOpenNewLink } from '../links/use-open-new-link';

interface ContactRowProps {
  contact: Contact;
  onDelete: (contact: Contact) => Promise<void>;
}

export function ContactRow({ contact, onDelete }: ContactRowProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const requestConfirmation = useConfirmation();
  const openNewLink = useOpenNewLink();
  const { linkId, company, name, email, note, at } = contact;
  const deleteAction = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('fair.deleteTitle'),
      message: t('fair.deleteMessage', { name, company }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await onDelete(contact);
  });

  return (
    <ListRow title={company} subtitle={formatDateTime(at)}>
      <View>
        <Text selectable>{name}</Text>
        <Text selectable>{email}</Text>
      </View>
      {note ? (
        <Text variant="secondary" color="textMuted" selectable>
          {note}
        </Text>
      ) : null}
      <View style={styles.actions}>
        <Chip
          label={t('fair.createPersonalLink')}
          onPress={() => openNewLink({ sourceLinkId: linkId, contact: { company, name } })}
        />
        <IconButton
          icon="trash"
          color="danger"
          label={t('fair.deleteContact', { name })}
          isDisabled={deleteAction.isRunning}
          onPress={deleteAction.start}
        />
      </View>
      <FailureBanner failure={deleteAction.failure} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
