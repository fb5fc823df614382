import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Failure } from '../../errors/app-error';
import { FailureBanner } from '../../errors/FailureBanner';
import { isDeviceFailure } from '../../store/sync-selectors';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/tokens';

/** A transient failure needs no user action, so it is a status line and not a banner. */
export function SyncFailureNotice({ failure }: { failure: Failure }) {
  const { t } = useTranslation();
  if (isDeviceFailure(failure)) return <FailureBanner failure={failure} />;

  return (
    <View accessible role="status" aria-live="polite" style={styles.line}>
      <Icon name="cloud-off" size={16} />
      <Text variant="caption" color="textMuted" style={styles.text}>
        {t(failure.code === 'network' ? 'sync.offline' : 'sync.delayed')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
