import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { PaidFeature } from '@vault/domain';
import type { ImportedFile } from '../platform/pdf-source';

export type TabParamList = {
  Timeline: undefined;
  Vault: undefined;
  Links: undefined;
  Reminders: undefined;
  Profile: undefined;
};

/** What a scan is for. Without any field it becomes a new unlinked document. */
export interface ScanTarget {
  positionId?: string;
  replacedDocumentId?: string;
  renewedDocumentId?: string;
}

export type UpgradeReason = PaidFeature | 'documentLimit' | 'linkLimit';

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  PositionForm: { positionId?: string };
  PositionDetail: { positionId: string };
  /** `previousDocument` was just saved. The Scanner confirms that and opens its source again. */
  Scanner: ScanTarget & { previousDocument?: { title: string; source: 'scan' | 'import' } };
  /** Without `importedFile` it reviews the scan draft. A shared PDF has no `scannerKey`. */
  DocumentReview: { target: ScanTarget; importedFile?: ImportedFile; scannerKey?: string };
  PdfPreview: { path: string };
  UnreadableImport: undefined;
  DocumentEdit: { documentId: string };
  DocumentDetail: { documentId: string };
  DocumentViewer: { documentId: string };
  Redaction: { documentId: string };
  ApplicationPdf: undefined;
  LinkDetail: { linkId: string };
  Plans: { reason?: UpgradeReason };
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RootStackParamList>>();
}
