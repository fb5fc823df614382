import type { VaultDocument } from '@vault/domain';
import { useFormatters } from '../../i18n/use-formatters';

/** Prefers the issue date, which tells a renewed certificate from the previous one. */
export function useDocumentSubtitle({ issuer, issueDate }: VaultDocument): string | null {
  const { formatDate } = useFormatters();
  return issueDate === null ? issuer : formatDate(issueDate);
}
