import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../Text';
import { sizes, spacing } from '../theme/tokens';
import { Screen, type ScreenProps } from './Screen';

interface TabScreenProps extends Omit<ScreenProps, 'hasTopInset' | 'header'> {
  title: string;
  /** A short summary below the title, such as a count. */
  subtitle?: string;
  /** Icon buttons beside the title. */
  actions?: ReactNode;
}

export function TabScreen({ title, subtitle, actions, ...screenProps }: TabScreenProps) {
  const header = (
    <View style={styles.header}>
      <View style={styles.titles}>
        {/* The header does not scroll, so unlimited scaling would leave no room for content. */}
        <Text variant="title" maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="textMuted" isTabular maxFontSizeMultiplier={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
  return <Screen hasTopInset header={header} {...screenProps} />;
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  titles: { flex: 1, paddingTop: spacing.xs },
  actions: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
});
