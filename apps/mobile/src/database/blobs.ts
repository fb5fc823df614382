import type { FileSystem } from '../platform/file-system';
import type { SqlConnection, SqlStatement } from '../platform/sql';

// File contents live in the database, so that they are encrypted and commit with their records.

export function buildBlobDeletion(blobKey: string): SqlStatement {
  return ['delete from blobChunks where blobKey = ?', [blobKey]];
}

/** `base64Chunks` come from `FileSystem.readBase64Chunks`. */
export function buildBlobWrite(blobKey: string, base64Chunks: string[]): SqlStatement[] {
  const inserts = base64Chunks.map((base64, chunkIndex): SqlStatement => [
    'insert into blobChunks (blobKey, chunkIndex, base64) values (?, ?, ?)',
    [blobKey, chunkIndex, base64],
  ]);
  return [buildBlobDeletion(blobKey), ...inserts];
}

/** Writes the blob as plaintext to `path`, which must not exist. The caller must delete it. */
export async function exportBlob(
  connection: SqlConnection,
  fileSystem: FileSystem,
  blobKey: string,
  path: string,
): Promise<void> {
  const rows = await connection.queryRows(
    'select base64 from blobChunks where blobKey = ? order by chunkIndex',
    [blobKey],
  );
  if (rows.length === 0) throw new Error(`No blob with blobKey ${blobKey}`);
  for (const { base64 } of rows) await fileSystem.appendBase64(path, String(base64));
}
