import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../store/store';
import { selectDiscardableEntry, selectSyncFailure } from '../../store/sync-selectors';
import { spacing } from '../../ui/theme/tokens';
import { RefusedEditBanner } from './RefusedEditBanner';
import { SyncFailureNotice } from './SyncFailureNotice';

/** Rendered above the list of a tab screen. */
export function SyncBanner() {
  const failure = useAppSelector(selectSyncFailure);
  const refusedEntry = useAppSelector(selectDiscardableEntry);
  if (!failure && !refusedEntry) return null;

  return (
    <View style={styles.container}>
      {failure && <SyncFailureNotice failure={failure} />}
      {refusedEntry && <RefusedEditBanner key={refusedEntry.id} entry={refusedEntry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
