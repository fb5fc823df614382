import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { PaidFeature, VaultDocument } from '@vault/domain';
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

export interface NewLinkOptions {
  /** The link whose selection and options are copied. */
  sourceLinkId?: string;
  /** The fair contact that becomes the recipient. */
  contact?: { company: string; name: string };
  isFair?: boolean;
}

export type UpgradeReason = PaidFeature | 'documentLimit' | 'linkLimit';

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  PositionForm: { positionId?: string };
  PositionDetail: { positionId: string };
  /** `previousDocument` was just saved. The Scanner confirms that and opens its source again. */
  Scanner: ScanTarget & {
    previousDocument?: { title: string; source: 'scan' | 'import' };
    hasInterruptedScan?: boolean;
  };
  /** Without `importedFile` it reviews the scan draft. A shared PDF has no `scannerKey`. */
  DocumentReview: { target: ScanTarget; importedFile?: ImportedFile; scannerKey?: string };
  UnreadableImport: undefined;
  /** `positionId` preselects the position to which the document moves. */
  DocumentEdit: { documentId: string; positionId?: string };
  DocumentDetail: { documentId: string };
  /** `path` is the temporary file of the Document Review below it. */
  DocumentViewer: { documentId: string } | { path: string };
  Redaction: { documentId: string; pageIndex?: number };
  RedactedCopy: { document: VaultDocument };
  ApplicationPdf: undefined;
  /** `confirmedPrivateIds` are the private documents that the user agreed to include. */
  ApplicationOrder: { documentIds: string[]; confirmedPrivateIds: string[] };
  /** `documents` are as the user saw them, so that a later change can be detected. */
  ApplicationResult: { documents: VaultDocument[]; maxSizeBytes: number | null };
  /** Edits the link with `linkId`, or else creates one. */
  LinkEditor: NewLinkOptions & { linkId?: string };
  /** `newPin` was just saved. It is shown once, because the API never returns a PIN. */
  LinkDetail: { linkId: string; newPin?: string | null };
  LinkExpiry: { linkId: string };
  AccessLog: { linkId: string };
  FairMode: undefined;
  FairQrCode: { linkId: string };
  Contacts: { linkId: string };
  Plans: { reason?: UpgradeReason };
  CertTypes: undefined;
  /** Edits the type with `code`, or else creates one. */
  CertTypeForm: { code?: string };
  ProfileForm: undefined;
  ChangeEmail: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RootStackParamList>>();
}
