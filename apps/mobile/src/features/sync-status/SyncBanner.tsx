import { ScrollView, StyleSheet } from 'react-native';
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
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      scrollsToTop={false}
      style={styles.container}
      contentContainerStyle={styles.content}
    >
      {failure && <SyncFailureNotice failure={failure} />}
      {refusedEntry && <RefusedEditBanner key={refusedEntry.id} entry={refusedEntry} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // A long record name or large text would otherwise push the list and the actions off the screen.
  container: { flexGrow: 0, flexShrink: 0, maxHeight: '70%' },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
