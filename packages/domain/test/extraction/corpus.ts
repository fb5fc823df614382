import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import { DOCUMENT_CATEGORIES, recognizedPageSchema } from '../../src';

/** OCR of 60 fictitious documents, model-labelled. */
export const DEVELOPMENT_CORPUS_PATH = fileURLToPath(new URL('development.jsonl', import.meta.url));

const corpusRecordSchema = z.object({
  id: z.string(),
  pages: z.array(recognizedPageSchema),
  expected: z.object({
    /** Every accepted spelling. Empty when the document has no issuer. */
    issuer: z.array(z.string()),
    issueDate: z.string().nullable(),
    validUntil: z.string().nullable(),
    certType: z.string().nullable(),
    category: z.enum(DOCUMENT_CATEGORIES).nullable(),
    birthDate: z.string().nullable(),
  }),
});

export type CorpusRecord = z.infer<typeof corpusRecordSchema>;

/** Reads a JSON Lines file with one record per line. */
export function readCorpus(path: string): CorpusRecord[] {
  return readFileSync(path, 'utf8')
    .split('\n')
    .filter((line) => line.trim() !== '')
    .map((line) => corpusRecordSchema.parse(JSON.parse(line)));
}
