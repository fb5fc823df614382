import type { Position, Snapshot, VaultDocument } from '@vault/domain';
import {
  createDocument,
  createLink,
  createSnapshot,
  TEST_TIME,
} from '../../../../packages/domain/test/factories';

const SYLLABLES =
  'an ar be bil che da der dung ein er fach ge heit ich in ke kurs lei lich ma mül na nis or prü ra sch se sta tech ti trag un ver wei zeug'.split(
    ' ',
  );
const VOCABULARY_SIZE = 20_000;
const WORDS_PER_PAGE = 200;

/** Returns an integer from 0 to `limit` - 1. */
type GenerateInteger = (limit: number) => number;

export interface VaultContent {
  snapshot: Snapshot;
  /** The recognised text of each file. */
  textsBySha256: Map<string, string>;
}

/** The Park-Miller generator. `seed` is a positive integer. */
function createIntegerGenerator(seed: number): GenerateInteger {
  let state = seed;
  return (limit) => {
    state = (state * 48_271) % 2_147_483_647;
    return state % limit;
  };
}

/** Word frequencies follow Zipf's law, as in natural language. */
function createTextGenerator(generateInteger: GenerateInteger): (wordCount: number) => string {
  const generateSyllable = () => SYLLABLES[generateInteger(SYLLABLES.length)];
  const vocabulary = Array.from({ length: VOCABULARY_SIZE }, () =>
    Array.from({ length: 2 + generateInteger(3) }, generateSyllable).join(''),
  );
  const generateWord = () =>
    vocabulary[Math.floor(VOCABULARY_SIZE ** (generateInteger(1e6) / 1e6))];
  return (wordCount) => Array.from({ length: wordCount }, generateWord).join(' ');
}

function formatUuid(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

/** The same arguments give the same vault. Its one link shows the first 20 documents. */
export function generateVault(seed: number, documentCount: number): VaultContent {
  const generateInteger = createIntegerGenerator(seed);
  const generateText = createTextGenerator(generateInteger);
  const positionCount = documentCount / 10;
  const textsBySha256 = new Map<string, string>();

  const positions = Array.from({ length: positionCount }, (_, index): Position => ({
    id: formatUuid(index),
    type: 'job',
    title: generateText(2),
    organisation: generateText(2),
    startMonth: `${2026 - (index % 40)}-01`,
    endMonth: `${2026 - (index % 40)}-06`,
    note: null,
    updatedAt: TEST_TIME,
  }));
  const documents = Array.from({ length: documentCount }, (_, index): VaultDocument => {
    const fileSha256 = String(index).padStart(64, '0');
    const pageCount = 1 + generateInteger(3);
    textsBySha256.set(fileSha256, generateText(pageCount * WORDS_PER_PAGE));
    return createDocument({
      id: formatUuid(positionCount + index),
      positionId: formatUuid(generateInteger(positionCount)),
      title: generateText(3),
      issuer: generateText(2),
      issueDate: '2024-04-12',
      validUntil: index % 4 === 1 ? '2026-04-12' : null,
      isPrivate: index % 4 === 2,
      fileSha256,
      pageCount,
    });
  });
  const links = [createLink({ documentIds: documents.slice(0, 20).map(({ id }) => id) })];
  return { snapshot: createSnapshot({ positions, documents, links }), textsBySha256 };
}
