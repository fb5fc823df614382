import type { Contact } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FailureBanner } from '../../errors/FailureBanner';
import { useAction } from '../../errors/use-action';
import { useFormatters } from '../../i18n/use-formatters';
import { IconButton } from '../../ui/controls/IconButton';
import { TextButton } from '../../ui/controls/TextButton';
import { ListRow } from '../../ui/rows/ListRow';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/tokens';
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
    <ListRow title={company}>
      <View>
        <Text selectable>{name}</Text>
        <Text variant="secondary" color="textMuted" selectable>
          {email}
        </Text>
        <Text variant="secondary" color="textMuted" isTabular>
          {formatDateTime(at)}
        </Text>
      </View>
      {note ? (
        <Text variant="secondary" selectable>
          {note}
        </Text>
      ) : null}
      <FailureBanner failure={deleteAction.failure} />
      <View style={styles.actions}>
        <TextButton
          label={t('fair.createPersonalLink')}
          accessibilityHint={name}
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
    </ListRow>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the buttons' content with the text above.
  actions: {
    margin: -spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
