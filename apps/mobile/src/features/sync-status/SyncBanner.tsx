import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../store/store';
import { Banner } from '../../ui/Banner';
import { spacing } from '../../ui/theme/tokens';

/** Stands above the list of a tab screen. */
export function SyncBanner() {
  const { t } = useTranslation();
  const isOffline = useAppSelector(
    ({ activity }) => !activity.isConnected || activity.recordFailure !== null,
  );
  if (!isOffline) return null;

  return (
    <View style={styles.container}>
      <Banner icon="cloud-off" message={t('sync.offline')} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
