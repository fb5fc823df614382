import type { Redaction } from '@vault/domain';
import { createDocument, createOwner } from '../../../test/api-owner';
import { startSyncedApp } from '../../../test/sync/headless-app';
import { listLocalDocuments } from '../../../test/sync/inspection';
import { addRedactions, isCovered, saveRedactions } from './redactions';

const TARGET = { pageIndex: 0, left: 0.2, top: 0.2, width: 0.2, height: 0.02 };

describe('isCovered', () => {
  it.each<[string, boolean, Partial<Redaction>]>([
    ['is equal', true, {}],
    ['is larger', true, { left: 0, top: 0, width: 1, height: 1 }],
    ['omits only padding', true, { top: 0.201, height: 0.018 }],
    ['omits the last character', false, { width: 0.19 }],
    ['omits the lower half', false, { height: 0.01 }],
    ['is on another page', false, { pageIndex: 1 }],
  ])('for a box that %s returns %s', (_description, expected, fields) => {
    expect(isCovered(TARGET, [{ ...TARGET, ...fields }])).toBe(expected);
  });
});

describe('addRedactions', () => {
  it('skips a box that is covered already', () => {
    expect(addRedactions([TARGET], [{ ...TARGET, width: 0.1 }])).toEqual([TARGET]);
  });

  it('keeps the existing boxes at the limit of 300', () => {
    const redactions = Array<Redaction>(300).fill(TARGET);

    expect(addRedactions(redactions, [{ ...TARGET, pageIndex: 1 }])).toEqual(redactions);
  });
});

describe('saveRedactions', () => {
  it('stores no state in which only some of the documents have their boxes', async () => {
    const owner = await createOwner();
    const documents = [await createDocument(owner), await createDocument(owner)];
    const app = await startSyncedApp(owner);
    const boxCounts: number[] = [];
    app.account.store.subscribe(() =>
      boxCounts.push(listLocalDocuments(app).flatMap(({ redactions }) => redactions).length),
    );

    await saveRedactions(
      app.account,
      documents.map((document) => ({ document, redactions: [TARGET] })),
    );

    expect(boxCounts.find((boxCount) => boxCount > 0)).toBe(2);
  });
});
