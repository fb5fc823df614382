import { PurchaseProvider } from '../features/plans/PurchaseProvider';
import { FileIndexerProvider } from '../indexing/FileIndexerProvider';
import { ThemedNavigationContainer } from '../navigation/ThemedNavigationContainer';
import { selectHasSnapshot } from '../store/selectors';
import { useAppSelector } from '../store/store';
import { FirstSyncScreen } from './FirstSyncScreen';
import { RootNavigator } from './RootNavigator';

export function SignedInApp() {
  const hasSnapshot = useAppSelector(selectHasSnapshot);
  if (!hasSnapshot) return <FirstSyncScreen />;

  return (
    <FileIndexerProvider>
      <PurchaseProvider>
        <ThemedNavigationContainer>
          <RootNavigator />
        </ThemedNavigationContainer>
      </PurchaseProvider>
    </FileIndexerProvider>
  );
}
