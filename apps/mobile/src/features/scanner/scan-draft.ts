import { z } from 'zod';
import { buildBlobDeletion, buildBlobWrite } from '../../database/blobs';
import { buildSettingWrite, readSetting } from '../../database/settings';
import type { ScanTarget } from '../../navigation/routes';
import type { SqlConnection, SqlStatement } from '../../platform/sql';

// The unsaved scan lives in the encrypted database, so that it survives the app's termination.

const draftPageSchema = z.object({
  id: z.string(),
  /** In pixels of the stored JPEG, before rotation. */
  width: z.number(),
  height: z.number(),
  /** Clockwise, a multiple of 90. */
  rotationDegrees: z.number(),
});

const scanTargetSchema = z
  .object({
    positionId: z.string(),
    replacedDocumentId: z.string(),
    renewedDocumentId: z.string(),
  })
  .partial();

const scanDraftSchema = z.object({ target: scanTargetSchema, pages: z.array(draftPageSchema) });

export type DraftPage = z.infer<typeof draftPageSchema>;
export type ScanDraft = z.infer<typeof scanDraftSchema>;
export type DraftPagesUpdate = (pages: DraftPage[]) => DraftPage[];

const DRAFT_SETTING = { name: 'scanDraft', schema: scanDraftSchema };
/** Exists from the opening of the system's scanner until its pages are in the draft. */
export const OPEN_SCAN_SETTING = { name: 'openScanTarget', schema: scanTargetSchema };

function getThumbnailSetting(pageId: string) {
  return { name: `draftThumbnail:${pageId}`, schema: z.string() };
}

export function getPageBlobKey(pageId: string): string {
  return `draftPage:${pageId}`;
}

export async function readScanDraft(connection: SqlConnection): Promise<ScanDraft> {
  return (await readSetting(connection, DRAFT_SETTING)) ?? { target: {}, pages: [] };
}

/** Resolves to a base64 JPEG. */
export function readPageThumbnail(
  connection: SqlConnection,
  pageId: string,
): Promise<string | null> {
  return readSetting(connection, getThumbnailSetting(pageId));
}

export async function appendDraftPage(
  connection: SqlConnection,
  target: ScanTarget,
  page: DraftPage,
  images: { jpegBase64Chunks: string[]; thumbnailBase64: string },
): Promise<void> {
  const { pages } = await readScanDraft(connection);
  await connection.executeTransaction([
    ...buildBlobWrite(getPageBlobKey(page.id), images.jpegBase64Chunks),
    buildSettingWrite(getThumbnailSetting(page.id), images.thumbnailBase64),
    buildSettingWrite(DRAFT_SETTING, { target, pages: [...pages, page] }),
  ]);
}

/** Also deletes the images of the pages that `next` no longer has. */
function buildDraftWrite(previous: ScanDraft, next: ScanDraft): SqlStatement[] {
  const removedPages = previous.pages.filter(
    ({ id }) => !next.pages.some((page) => page.id === id),
  );
  return [
    buildSettingWrite(DRAFT_SETTING, next.pages.length > 0 ? next : null),
    ...removedPages.flatMap(({ id }) => [
      buildBlobDeletion(getPageBlobKey(id)),
      buildSettingWrite(getThumbnailSetting(id), null),
    ]),
  ];
}

export async function updateDraftPages(
  connection: SqlConnection,
  updatePages: DraftPagesUpdate,
): Promise<void> {
  const draft = await readScanDraft(connection);
  const pages = updatePages(draft.pages);
  await connection.executeTransaction(buildDraftWrite(draft, { ...draft, pages }));
}

/**
 * Resolves to the statements that commit with the document made of `savedPageIds`. Remaining pages
 * become the draft of a new document, because the replacement or renewal is then complete.
 */
export async function buildSavedPagesRemoval(
  connection: SqlConnection,
  savedPageIds: string[],
): Promise<SqlStatement[]> {
  if (savedPageIds.length === 0) return [];
  const draft = await readScanDraft(connection);
  return buildDraftWrite(draft, {
    target: { positionId: draft.target.positionId },
    pages: draft.pages.filter(({ id }) => !savedPageIds.includes(id)),
  });
}
