import { randomUUID } from 'node:crypto';
import { applyMutations, getMutationRequest, type Mutation, type Snapshot } from '@vault/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  createDocument,
  createDocumentWithoutFile,
  createLink,
  createPosition,
  createProUser,
  getSnapshot,
  sendRequest,
  type Owner,
} from '../../../test/factories';
import { getOutcome } from '../../../test/responses';
import { createTestServer, TEST_START_TIME } from '../../../test/test-server';

const server = await createTestServer();

/** Has two live links, one that is not live and one that is withdrawn. */
async function createOwnerWithLinks(): Promise<Owner> {
  const owner = await createProUser(server);
  const job = await createPosition(owner);
  const course = await createPosition(owner);
  const { id } = await createDocument(owner, { positionId: job.id });
  await createDocumentWithoutFile(owner);
  await createLink(owner, { documentIds: [id] });
  await createLink(owner, { positionIds: [job.id, course.id] });
  await createLink(owner, { documentIds: [id], includeNewDocuments: false });
  const link = await createLink(owner, { documentIds: [id] });
  await sendRequest(owner, 'POST', `/v1/links/${link.id}/withdraw`);
  return owner;
}

function pickRecordId(records: { id: string }[]): fc.Arbitrary<string> {
  const unknownId: string = randomUUID();
  return fc.constantFrom(unknownId, ...records.map(({ id }) => id));
}

const certTypeCode = fc.constantFrom('first_aid', 'own');
const title = fc.constantFrom('Prüfung', 'Диплом');
const date = fc.constantFrom(null, '2024-02-29', '2027-04-10');
const boxes = fc.subarray(
  [0, 0.5].map((top) => ({ pageIndex: 0, left: 0, top, width: 0.5, height: 0.1 })),
);

function createDocumentPatchArbitrary({ positions, links }: Snapshot) {
  const fields = {
    title,
    category: fc.constantFrom('cv', 'certificate', 'reference', 'payslip'),
    isPrivate: fc.constantFrom(false, false, true),
    positionId: fc.option(pickRecordId(positions)),
    linkIds: fc.subarray(links.map(({ id }) => id)),
    certType: fc.option(certTypeCode),
    issueDate: date,
    validUntil: date,
    redactions: boxes,
    removedRedactions: boxes,
    redactedFileSha256: fc.constantFrom(null, 'a'.repeat(64)),
  };
  return fc.record(fields, { requiredKeys: [] });
}

function createMutationArbitrary(snapshot: Snapshot): fc.Arbitrary<Mutation> {
  const newId = fc.constant(randomUUID());
  const positionId = pickRecordId(snapshot.positions);
  const documentId = pickRecordId(snapshot.documents);
  const profilePatch = fc.record({ headline: title, locale: fc.constantFrom('en', 'de') });
  const positionPatch = fc.record({ title, endMonth: fc.constantFrom(null, '2022-06') });
  const positionDefaults = {
    type: 'job',
    startMonth: '2019-03',
    organisation: null,
    note: null,
  } as const;
  const position = positionPatch.map((patch) => ({ ...positionDefaults, ...patch }));
  const documentPatch = createDocumentPatchArbitrary(snapshot);
  const document = documentPatch.map((patch) => ({
    title: 'CV',
    category: 'cv' as const,
    ...patch,
  }));
  const certType = fc.record({ name: title, validityMonths: fc.integer({ min: 1, max: 600 }) });

  return fc.oneof(
    fc.record({ type: fc.constant('updateProfile'), recordId: newId, body: profilePatch }),
    fc.record({ type: fc.constant('createPosition'), recordId: newId, body: position }),
    fc.record({ type: fc.constant('updatePosition'), recordId: positionId, body: positionPatch }),
    fc.record({ type: fc.constant('deletePosition'), recordId: positionId }),
    fc.record({ type: fc.constant('createDocument'), recordId: newId, body: document }),
    fc.record({ type: fc.constant('updateDocument'), recordId: documentId, body: documentPatch }),
    fc.record({ type: fc.constant('deleteDocument'), recordId: documentId }),
    fc.record({ type: fc.constant('saveCertType'), recordId: certTypeCode, body: certType }),
    fc.record({ type: fc.constant('deleteCertType'), recordId: certTypeCode }),
  );
}

function sendMutation(owner: Owner, mutation: Mutation) {
  const { method, url, body } = getMutationRequest(mutation);
  return sendRequest(owner, method, url, body);
}

/** Leaves out `updatedAt`, `reminders` and the order of records. */
function selectPredictedFields({ profile, positions, documents, links, certTypes }: Snapshot) {
  return {
    profile,
    certTypes,
    positions: new Set(positions.map(({ updatedAt, ...position }) => position)),
    documents: new Set(documents.map(({ updatedAt, ...document }) => document)),
    links: links.map((link) => ({ ...link, documentIds: link.documentIds.toSorted() })),
  };
}

it("predicts the server's snapshot with applyMutations after each of any mutations", async () => {
  const property = fc.asyncProperty(fc.noBias(fc.gen()), async (generateValue) => {
    const owner = await createOwnerWithLinks();
    let predicted = await getSnapshot(owner);

    for (let mutationIndex = 0; mutationIndex < 30; mutationIndex++) {
      const mutationArbitrary = createMutationArbitrary(predicted);
      const mutation = generateValue(() => mutationArbitrary);
      predicted = applyMutations(predicted, [{ mutation, createdAt: TEST_START_TIME }]);

      expect(getOutcome(await sendMutation(owner, mutation))).toBeOneOf(['204', '404 not_found']);
      expect(selectPredictedFields(await getSnapshot(owner))).toEqual(
        selectPredictedFields(predicted),
      );
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 15, endOnFailure: true });
});
