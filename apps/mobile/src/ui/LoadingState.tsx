import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { spacing } from './theme/tokens';
import { useTheme } from './theme/use-theme';

export function LoadingState({ message }: { message?: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = message ?? t('common.loading');
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <Text variant="secondary" color="textMuted" isCentered>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, padding: spacing.xl },
});
