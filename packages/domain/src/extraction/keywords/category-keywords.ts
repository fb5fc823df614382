import type { DocumentCategory } from '../../documents/document';
import type { Keywords } from '../text/keywords';

export interface CategoryKeywords {
  category: DocumentCategory;
  /** What such a document calls itself. They count in headings only. */
  headings: Keywords;
  /** Wording that is rare in other categories. */
  strongTerms: Keywords;
  /** Wording that is typical, but also occurs in other categories. */
  weakTerms: Keywords;
  /** Weak terms that private documents use as often, so that they never count against those. */
  neutralTerms?: Keywords;
}
