import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { ApplicationOrderScreen } from '../features/application/ApplicationOrderScreen';
import { ApplicationPdfScreen } from '../features/application/ApplicationPdfScreen';
import { ApplicationResultScreen } from '../features/application/ApplicationResultScreen';
import { ContactsScreen } from '../features/fair/ContactsScreen';
import { FairModeScreen } from '../features/fair/FairModeScreen';
import { FairQrCodeScreen } from '../features/fair/FairQrCodeScreen';
import { AccessLogScreen } from '../features/links/access-log/AccessLogScreen';
import { LinkDetailScreen } from '../features/links/detail/LinkDetailScreen';
import { LinkEditorScreen } from '../features/links/editor/LinkEditorScreen';
import { LinkExpiryScreen } from '../features/links/editor/LinkExpiryScreen';
import { PlansScreen } from '../features/plans/PlansScreen';
import { RedactionScreen } from '../features/redaction/editor/RedactionScreen';
import { RedactedCopyScreen } from '../features/redaction/server-copy/RedactedCopyScreen';
import { CertTypeFormScreen } from '../features/reminders/CertTypeFormScreen';
import { CertTypesScreen } from '../features/reminders/CertTypesScreen';
import { DocumentEditScreen } from '../features/review/DocumentEditScreen';
import { DocumentReviewScreen } from '../features/review/DocumentReviewScreen';
import { UnreadableImportScreen } from '../features/review/preparation/UnreadableImportScreen';
import { ScannerScreen } from '../features/scanner/ScannerScreen';
import { ChangeEmailScreen } from '../features/settings/ChangeEmailScreen';
import { ChangePasswordScreen } from '../features/settings/ChangePasswordScreen';
import { DeleteAccountScreen } from '../features/settings/DeleteAccountScreen';
import { ProfileFormScreen } from '../features/settings/ProfileFormScreen';
import { PositionDetailScreen } from '../features/timeline/PositionDetailScreen';
import { PositionFormScreen } from '../features/timeline/PositionFormScreen';
import { DocumentDetailScreen } from '../features/vault/detail/DocumentDetailScreen';
import { DocumentViewerScreen } from '../features/vault/detail/DocumentViewerScreen';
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
      <Stack.Screen name="UnreadableImport" component={UnreadableImportScreen} />
      <Stack.Screen name="DocumentEdit" component={DocumentEditScreen} />
      {/* On iOS 26 the back gesture starts anywhere on the screen, as does drawing a box. */}
      <Stack.Screen
        name="Redaction"
        component={RedactionScreen}
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen name="RedactedCopy" component={RedactedCopyScreen} />
      <Stack.Screen name="ApplicationPdf" component={ApplicationPdfScreen} />
      <Stack.Screen name="ApplicationOrder" component={ApplicationOrderScreen} />
      <Stack.Screen name="ApplicationResult" component={ApplicationResultScreen} />
      <Stack.Screen name="LinkEditor" component={LinkEditorScreen} />
      <Stack.Screen name="LinkDetail" component={LinkDetailScreen} />
      <Stack.Screen name="LinkExpiry" component={LinkExpiryScreen} />
      <Stack.Screen name="AccessLog" component={AccessLogScreen} />
      <Stack.Screen name="FairMode" component={FairModeScreen} />
      <Stack.Screen
        name="FairQrCode"
        component={FairQrCodeScreen}
        options={{ headerShown: false, gestureEnabled: false }}
      />
      <Stack.Screen name="Contacts" component={ContactsScreen} />
      <Stack.Screen name="Plans" component={PlansScreen} />
      <Stack.Screen name="CertTypes" component={CertTypesScreen} />
      <Stack.Screen name="CertTypeForm" component={CertTypeFormScreen} />
      <Stack.Screen name="ProfileForm" component={ProfileFormScreen} />
      <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Navigator>
  );
}
