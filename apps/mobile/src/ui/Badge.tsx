import { View } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { createStyles } from './theme/create-styles';

const LABEL_COLORS = { neutral: 'textMuted', accent: 'accent', danger: 'danger' } as const;

interface BadgeProps {
  label: string;
  tone?: keyof typeof LABEL_COLORS;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, styles[tone]]}>
      {icon && <Icon name={icon} size={14} color={LABEL_COLORS[tone]} />}
      <Text variant="caption" color={LABEL_COLORS[tone]} isTabular style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.sheet,
  },
  neutral: { backgroundColor: colors.surfaceMuted },
  accent: { backgroundColor: colors.accentMuted },
  danger: { backgroundColor: colors.dangerMuted },
  label: { flexShrink: 1 },
}));
