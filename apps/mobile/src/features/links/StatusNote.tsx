import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import type { IconName } from '../../ui/icons';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/tokens';
import { useAnnouncement } from '../../ui/use-announcement';

interface StatusNoteProps {
  icon: IconName;
  message: string;
  color?: 'danger' | 'textMuted';
}

/** A line above a button. Lower than a `Banner`, so that a footer leaves room for the content. */
export function StatusNote({ icon, message, color = 'textMuted' }: StatusNoteProps) {
  useAnnouncement(message);
  return (
    <View accessible role="status" aria-live="polite" style={styles.note}>
      <Icon name={icon} color={color} />
      <Text variant="label" color={color} maxFontSizeMultiplier={1.3} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  message: { flexShrink: 1 },
});
