import type { DocumentCategory } from '../../documents/document';
import { findHeadings } from '../classification/headings';
import type { TextLine } from '../layout/text-lines';

export interface IssuerContext {
  category: DocumentCategory | null;
  /** Whether the document starts with its sender's letterhead and names an employer as issuer. */
  isLetter: boolean;
  headingLine: TextLine | undefined;
}

export function createIssuerContext(
  lines: readonly TextLine[],
  category: DocumentCategory | null,
): IssuerContext {
  return {
    category,
    isLetter: category === 'payslip' || category === 'reference' || category === 'other',
    headingLine: findHeadings(lines)[0]?.line,
  };
}
