import { recognizedPageSchema, type RecognizedPage } from '@vault/domain';
import { z } from 'zod';
import type { SqlConnection, SqlStatement } from '../platform/sql';
import { normalizeSearchText } from './search-text';

const recognizedPagesSchema = z.array(recognizedPageSchema);

interface FileIndex {
  pages: RecognizedPage[];
  /** A JPEG of the first page. */
  thumbnailBase64: string | null;
}

/** Writes nothing when the file is no longer on the phone, so that no text outlives its file. */
export function buildFileIndexWrite(
  fileSha256: string,
  { pages, thumbnailBase64 }: FileIndex,
): SqlStatement {
  const text = pages.flatMap(({ lines }) => lines.map((line) => line.text)).join(' ');
  return [
    `insert or replace into fileIndexes (sha256, searchText, thumbnailBase64, pagesJson)
     select sha256, ?, ?, ? from files where sha256 = ?`,
    [normalizeSearchText(text), thumbnailBase64, JSON.stringify(pages), fileSha256],
  ];
}

async function readColumn(
  connection: SqlConnection,
  column: 'pagesJson' | 'searchText' | 'thumbnailBase64',
  fileSha256: string,
): Promise<string | null> {
  const sql = `select ${column} as value from fileIndexes where sha256 = ?`;
  const [row] = await connection.queryRows(sql, [fileSha256]);
  return typeof row?.value === 'string' ? row.value : null;
}

/** Resolves to `null` until the file is indexed. */
export async function readRecognizedPages(
  connection: SqlConnection,
  fileSha256: string,
): Promise<RecognizedPage[] | null> {
  const json = await readColumn(connection, 'pagesJson', fileSha256);
  return json === null ? null : recognizedPagesSchema.parse(JSON.parse(json));
}

export function readThumbnailBase64(
  connection: SqlConnection,
  fileSha256: string,
): Promise<string | null> {
  return readColumn(connection, 'thumbnailBase64', fileSha256);
}

export function readSearchText(
  connection: SqlConnection,
  fileSha256: string,
): Promise<string | null> {
  return readColumn(connection, 'searchText', fileSha256);
}

export async function readSearchTexts(connection: SqlConnection): Promise<Map<string, string>> {
  const rows = await connection.queryRows('select sha256, searchText from fileIndexes', []);
  return new Map(rows.map(({ sha256, searchText }) => [String(sha256), String(searchText)]));
}
