import type { Position, PositionType } from '@vault/domain';
import type pg from 'pg';
import { hashToken } from '../../../crypto/tokens';
import type { UserRow } from '../../../database/tables/accounts';
import type { LinkRow } from '../../../database/tables/links';
import type { DocumentRow, StoredTemplate } from '../../../database/tables/records';

export type SharedPosition = Omit<Position, 'note' | 'updatedAt'>;

export type SelectedDocument = Pick<DocumentRow, 'id' | 'title' | 'issuer' | 'issueDate'> &
  Pick<DocumentRow, 'category' | 'isPrivate' | 'redactions' | 'redactedFileSha256'> &
  Pick<DocumentRow, 'fileSha256' | 'fileVersion' | 'pageCount' | 'sizeBytes'> & {
    positionId: string | null;
    positionType: PositionType | null;
    /** `null` until pending redactions are applied. */
    templateId: string | null;
    /** Read only for a single document, because it grows with the page count. */
    template?: StoredTemplate | null;
  };

export type SharedLink = Pick<LinkRow, 'id' | 'userId' | 'label' | 'recipientName' | 'message'> &
  Pick<LinkRow, 'expiresAt' | 'lastDay' | 'withdrawnAt' | 'pinHash' | 'notifyOnFirstAccess'> &
  Pick<LinkRow, 'watermark' | 'hideAge' | 'hideGender' | 'isFair' | 'fairName'> &
  Pick<UserRow, 'displayName' | 'headline' | 'contactEmail' | 'contactPhone' | 'birthDate'> &
  Pick<UserRow, 'gender' | 'timeZone' | 'plan' | 'planExpiresAt' | 'wrappedDataKey'> & {
    pinLockedUntil: string | null;
    firstAccessAt: string | null;
  };

export interface SharedLinkKey {
  token: string;
  /** Limits `documents` to this one. */
  documentId?: string;
}

type SharedLinkRow = SharedLink & { documents: SelectedDocument[]; positions: SharedPosition[] };

// Each `limit 1` forces a lookup by primary key. For a plain join, the planner assumes an average,
// small account, and compares every item of the link with every record of its owner.
function buildQueryText(scope: 'allDocuments' | 'oneDocument'): string {
  const templateColumn = scope === 'oneDocument' ? '"template",' : '';
  const documentFilter = scope === 'oneDocument' ? 'and "documentId" = $2' : '';
  return `
    select
      "links"."id", "userId", "label", "recipientName", "message", "expiresAt", "lastDay",
      "withdrawnAt", "pinHash", "notifyOnFirstAccess", "watermark", "hideAge", "hideGender",
      "isFair", "fairName", "displayName", "headline", "contactEmail", "contactPhone", "birthDate",
      "gender", "timeZone", "plan", "planExpiresAt", "wrappedDataKey", "pinLockedUntil",
      "firstAccessAt",
      (
        select coalesce(json_agg("document"), '[]') from (
          select
            "id", "title", "issuer", "issueDate", "category", "isPrivate", "redactions",
            "redactedFileSha256", "fileSha256", "fileVersion", "pageCount", "sizeBytes", "positionId",
            ${templateColumn} "template"->>'id' as "templateId",
            (select "type" from "positions" where "id" = "positionId") as "positionType"
          from "linkItems", lateral (select * from "documents" where "id" = "documentId" limit 1) as "row"
          where "linkId" = "links"."id" and "userId" = "links"."userId" ${documentFilter}
          order by "issueDate" desc nulls last, "createdAt", "id"
        ) as "document"
      ) as "documents",
      (
        select coalesce(json_agg("position"), '[]') from (
          select "id", "type", "title", "organisation", "startMonth", "endMonth"
          from "linkPositions", lateral (select * from "positions" where "id" = "positionId" limit 1) as "row"
          where "linkId" = "links"."id" and "userId" = "links"."userId"
        ) as "position"
      ) as "positions"
    from "links"
    join "users" on "users"."id" = "userId"
    left join "linkActivity" on "linkId" = "links"."id"
    where "tokenHash" = $1
  `;
}

// Planning this query takes longer than running it, and Kysely cannot name a prepared statement.
const ALL_DOCUMENTS_QUERY = { name: 'sharedLink', text: buildQueryText('allDocuments') };
const ONE_DOCUMENT_QUERY = { name: 'sharedDocument', text: buildQueryText('oneDocument') };

/** Reads one consistent, unchecked state. */
export async function findSharedLink(
  pool: pg.Pool,
  { token, documentId }: SharedLinkKey,
): Promise<SharedLinkRow | undefined> {
  const tokenHash = hashToken(token);
  const { rows } = await pool.query<SharedLinkRow>(
    documentId === undefined
      ? { ...ALL_DOCUMENTS_QUERY, values: [tokenHash] }
      : { ...ONE_DOCUMENT_QUERY, values: [tokenHash, documentId] },
  );
  return rows[0];
}
