import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { DocumentEditScreen } from '../features/review/DocumentEditScreen';
import { DocumentReviewScreen } from '../features/review/DocumentReviewScreen';
import { PdfPreviewScreen } from '../features/review/PdfPreviewScreen';
import { UnreadableImportScreen } from '../features/review/UnreadableImportScreen';
import { ScannerScreen } from '../features/scanner/ScannerScreen';
import { PositionDetailScreen } from '../features/timeline/PositionDetailScreen';
import { PositionFormScreen } from '../features/timeline/PositionFormScreen';
import { DocumentDetailScreen } from '../features/vault/DocumentDetailScreen';
import { DocumentViewerScreen } from '../features/vault/DocumentViewerScreen';
import type { RootStackParamList } from '../navigation/routes';
import { getStackScreenOptions } from '../ui/theme/navigation-theme';
import { useTheme } from '../ui/theme/use-theme';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const { t } = useTranslation();
  const theme = useTheme();

  return (
    <Stack.Navigator
      screenOptions={({ route }) => ({
        ...getStackScreenOptions(theme),
        title: t(`navigation.titles.${route.name}`),
      })}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false }} />
      <Stack.Screen name="PositionForm" component={PositionFormScreen} />
      <Stack.Screen name="PositionDetail" component={PositionDetailScreen} />
      <Stack.Screen name="DocumentDetail" component={DocumentDetailScreen} />
      <Stack.Screen name="DocumentViewer" component={DocumentViewerScreen} />
      <Stack.Screen name="Scanner" component={ScannerScreen} />
      <Stack.Screen name="DocumentReview" component={DocumentReviewScreen} />
      <Stack.Screen name="PdfPreview" component={PdfPreviewScreen} />
      <Stack.Screen name="UnreadableImport" component={UnreadableImportScreen} />
      <Stack.Screen name="DocumentEdit" component={DocumentEditScreen} />
    </Stack.Navigator>
  );
}
