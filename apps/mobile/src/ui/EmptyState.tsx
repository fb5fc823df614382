import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Illustration } from './Illustration';
import { Text } from './Text';
import { spacing } from './theme/tokens';

/** Below this window height at font scale 1, the illustration would push the text out of view. */
const MIN_ILLUSTRATED_HEIGHT = 600;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** Buttons below the message. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const { height, fontScale } = useWindowDimensions();
  return (
    <View style={styles.container}>
      {height / fontScale < MIN_ILLUSTRATED_HEIGHT ? (
        <Icon name={icon} size={48} color="accent" />
      ) : (
        <Illustration icon={icon} />
      )}
      <View style={styles.group}>
        <Text variant="heading" isCentered>
          {title}
        </Text>
        {message ? (
          <Text color="textMuted" isCentered>
            {message}
          </Text>
        ) : null}
      </View>
      {children ? <View style={styles.group}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.xl,
  },
  group: { width: '100%', maxWidth: 320, gap: spacing.sm },
});
