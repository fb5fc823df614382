import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  createDocument,
  createLink,
  createPosition,
  createProUser,
  sendRequest,
  uploadFile,
} from '../../../test/factories';
import { createTextPdf } from '../../../test/pdf/create-pdf';
import { extractPageTexts } from '../../../test/pdf/read-pdf';
import {
  applyEdit,
  editArbitrary,
  listVisibleDocuments,
  type Edit,
  type LinkModel,
  type ModelDocument,
} from '../../../test/recipient/visibility-model';
import {
  createVisitor,
  listDocumentPaths,
  type TestVisitor,
} from '../../../test/recipient/visitor';
import { createTestServer } from '../../../test/test-server';

const server = await createTestServer({ environment: { RATE_LIMIT_MULTIPLIER: '1000' } });

type Scenario = Awaited<ReturnType<typeof createScenario>>;

/** Documents 0 and 1 are selected. Document 0 is in position 0, and document 2 in position 1. */
async function createScenario(includeNewDocuments: boolean) {
  const owner = await createProUser(server);
  const positionIds = [(await createPosition(owner)).id, (await createPosition(owner)).id];
  const documents: ModelDocument[] = [];
  for (const [index, positionId = null] of [positionIds[0], null, positionIds[1]].entries()) {
    const text = `Document ${index}`;
    const { id } = await createDocument(owner, { positionId, pdf: await createTextPdf([text]) });
    documents.push({
      id,
      text,
      positionId,
      isSelected: index < 2,
      isPrivate: false,
      isDeleted: false,
    });
  }
  const model: LinkModel = {
    state: 'active',
    includeNewDocuments,
    documents,
    linkedPositionIds: new Set(positionIds.slice(0, 1)),
  };
  const documentIds = listVisibleDocuments(model).map(({ id }) => id);
  const link = await createLink(owner, { documentIds, includeNewDocuments, watermark: false });
  return { owner, link, model, positionIds };
}

/** Also sends edits that the server must refuse, such as selecting a private document. */
async function sendEdit({ owner, link, model }: Scenario, edit: Edit): Promise<unknown> {
  const { id } = edit.document;
  const otherIds = model.documents
    .filter((other) => other.isSelected && other.id !== id)
    .map((other) => other.id);
  const patchLink = (patch: object) => sendRequest(owner, 'PATCH', `/v1/links/${link.id}`, patch);
  const patchDocument = (patch: object) =>
    sendRequest(owner, 'PATCH', `/v1/documents/${id}`, patch);

  async function expireLink(): Promise<void> {
    await patchLink({ expiresAt: new Date(server.clock.getNow().getTime() + 1000) });
    server.clock.advanceBy({ seconds: 1 });
  }

  const senders: Record<Edit['type'], () => Promise<unknown>> = {
    select: () => patchLink({ documentIds: [...otherIds, id] }),
    deselect: () => patchLink({ documentIds: otherIds }),
    move: () => patchDocument({ positionId: edit.positionId }),
    makePrivate: () => patchDocument({ isPrivate: true }),
    makePayslip: () => patchDocument({ category: 'payslip' }),
    makeShareable: () => patchDocument({ isPrivate: false, category: 'other' }),
    replace: async () => uploadFile(owner, id, await createTextPdf([edit.text])),
    delete: () => sendRequest(owner, 'DELETE', `/v1/documents/${id}`),
    expire: expireLink,
    extend: () => patchLink({ expiresAt: '2027-06-30' }),
    withdraw: () => sendRequest(owner, 'POST', `/v1/links/${link.id}/withdraw`),
  };
  return senders[edit.type]();
}

async function readPdfTexts(visitor: TestVisitor, path: string): Promise<string[]> {
  const { statusCode, rawPayload } = await visitor.sendRequest(path);
  return statusCode === 404 ? [] : extractPageTexts(rawPayload);
}

async function expectRoutesToMatch({ link, model }: Scenario): Promise<void> {
  const visitor = createVisitor(server, link);
  const visibleDocuments = listVisibleDocuments(model);
  const page = await visitor.openLink();
  expect(page.statusCode).toBe(model.state === 'active' ? 200 : 404);

  for (const document of model.documents) {
    const isVisible = visibleDocuments.includes(document);
    expect(page.body.includes(document.id)).toBe(isVisible);
    for (const path of listDocumentPaths(document.id)) {
      expect((await visitor.sendRequest(path)).statusCode).toBe(isVisible ? 200 : 404);
    }
    const texts = await readPdfTexts(visitor, `/documents/${document.id}/download`);
    expect(texts).toEqual(isVisible ? [document.text] : []);
  }
  const mergedTexts = await readPdfTexts(visitor, '/download');
  expect(mergedTexts.sort()).toEqual(visibleDocuments.map(({ text }) => text).sort());
}

it(
  'serves on every route what the model allows, after each random edit',
  { timeout: 300_000 },
  async () => {
    const editsArbitrary = fc.array(editArbitrary, { minLength: 6, maxLength: 14 });

    const property = fc.asyncProperty(
      fc.boolean(),
      editsArbitrary,
      async (includeNewDocuments, edits) => {
        const scenario = await createScenario(includeNewDocuments);
        for (const { type, documentIndex, positionIndex } of edits) {
          const document = scenario.model.documents[documentIndex];
          if (!document || document.isDeleted) continue;
          const edit = {
            type,
            document,
            positionId: scenario.positionIds[positionIndex] ?? null,
            text: randomUUID(),
          };
          await sendEdit(scenario, edit);
          applyEdit(scenario.model, edit);
          await expectRoutesToMatch(scenario);
        }
      },
    );

    await fc.assert(property, { seed: 20270107, numRuns: 20 });
  },
);
