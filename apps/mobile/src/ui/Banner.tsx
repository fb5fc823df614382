import { View } from 'react-native';
import { TextButton } from './controls/TextButton';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { createStyles } from './theme/create-styles';
import { useAnnouncement } from './use-announcement';

const TONES = {
  info: { color: 'accent', defaultIcon: 'info', role: 'status' },
  danger: { color: 'danger', defaultIcon: 'circle-alert', role: 'alert' },
} as const;

interface BannerProps {
  message: string;
  title?: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  actions?: { label: string; onPress: () => void }[];
}

export function Banner({ message, title, tone = 'info', icon, actions = [] }: BannerProps) {
  const styles = useStyles();
  const { color, defaultIcon, role } = TONES[tone];
  useAnnouncement(title ? `${title}. ${message}` : message);
  return (
    <View style={[styles.banner, styles[tone]]}>
      <Icon name={icon ?? defaultIcon} color={color} />
      <View style={styles.content}>
        <View accessible role={role} aria-live="polite">
          {title ? <Text variant="label">{title}</Text> : null}
          <Text variant="secondary">{message}</Text>
        </View>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <TextButton key={action.label} color={color} isUnderlined {...action} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  banner: { flexDirection: 'row', gap: spacing.md, padding: spacing.md, borderRadius: radii.sheet },
  info: { backgroundColor: colors.accentMuted },
  danger: { backgroundColor: colors.dangerMuted },
  content: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginLeft: -spacing.sm,
    marginBottom: -spacing.sm,
  },
}));
