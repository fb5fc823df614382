import type { VaultDocument } from '@vault/domain';
import { useFormatters } from '../../i18n/use-formatters';

/** The issuer and the issue date, which tell a renewed certificate from the previous one. */
export function useDocumentSubtitle({ issuer, issueDate }: VaultDocument): string {
  const { formatDate } = useFormatters();
  const nonBreakingDate = issueDate && formatDate(issueDate).replaceAll(' ', '\u00A0');
  return [issuer, nonBreakingDate].filter(Boolean).join(' · ');
}
