import type { DocumentPatch, Link, VaultDocument } from '@vault/domain';
import { selectDocument } from '../../../src/store/selectors';
import { computeSha256, createInvalidPdf, createUniquePdf } from '../file-contents';
import { listLocalDocuments } from '../inspection';
import * as edits from '../local-edits';
import type { FaultyNetwork } from './faulty-network';
import { getHistory, type Model } from './model';
import type { Action, Step } from './schedule';
import type { AppProcess } from './simulated-phone';

interface ActionContext extends Step {
  app: AppProcess;
  link: Link;
  model: Model;
  network: FaultyNetwork;
}

// An edit that a termination interrupts may or may not have committed. The model therefore records
// what an edit permits before it, and what it guarantees after it.

function getSharingFields(link: Link): DocumentPatch {
  return { isPrivate: false, positionId: link.positionIds[0], linkIds: [link.id] };
}

async function saveDocument({ app, model }: ActionContext, pdf: Buffer, fields: DocumentPatch) {
  const documentId = await edits.saveDocument(app, { ...fields, pdf });
  model.savedSha256s.add(computeSha256(pdf));
  return documentId;
}

async function saveSharedDocument(context: ActionContext): Promise<void> {
  const pdf = createUniquePdf();
  context.model.sharedSha256s.add(computeSha256(pdf));
  await saveDocument(context, pdf, getSharingFields(context.link));
}

async function savePrivateDocument(context: ActionContext): Promise<void> {
  const fields = { ...getSharingFields(context.link), isPrivate: true };
  const history = getHistory(context.model, await saveDocument(context, createUniquePdf(), fields));
  history.mustEndPrivate = true;
}

async function replaceFile({ app, model }: ActionContext, { id }: VaultDocument): Promise<void> {
  const pdf = createUniquePdf();
  // A snapshot can change the document's file while `pdf` is being read.
  function recordReplacedFile(): void {
    const fileSha256 = selectDocument(app.account.store.getState(), id)?.fileSha256;
    if (fileSha256 && fileSha256 !== computeSha256(pdf)) model.replacedSha256s.add(fileSha256);
  }
  recordReplacedFile();
  const unsubscribe = app.account.store.subscribe(recordReplacedFile);
  await edits.replaceFile(app, id, pdf).finally(unsubscribe);
  model.savedSha256s.add(computeSha256(pdf));
}

function shareDocument({ app, link, model, phoneIndex }: ActionContext, { id }: VaultDocument) {
  const history = getHistory(model, id);
  history.mustEndPrivate = false;
  history.sharingPhoneIndexes.add(phoneIndex);
  history.withholdingPhoneIndexes.clear();
  return edits.updateDocument(app, id, getSharingFields(link));
}

async function makePrivate(
  { app, model, network, phoneIndex }: ActionContext,
  { id }: VaultDocument,
) {
  await edits.updateDocument(app, id, { isPrivate: true });
  const history = getHistory(model, id);
  if (history.sharingPhoneIndexes.has(1 - phoneIndex)) return;
  history.mustEndPrivate = true;

  // A request that left the phone before the edit cannot be recalled, so those must have ended.
  if (app.phone.device.state.isConnected) return;
  await app.account.sync.syncRecords().catch(() => undefined);
  await network.waitForWrites();
  history.withholdingPhoneIndexes.add(phoneIndex);
}

async function deleteDocument({ app, model }: ActionContext, { id }: VaultDocument): Promise<void> {
  getHistory(model, id).mayBeDeleted = true;
  await edits.deleteDocument(app, id);
  getHistory(model, id).mustEndDeleted = true;
}

function withDocument(action: (context: ActionContext, document: VaultDocument) => Promise<void>) {
  return async (context: ActionContext) => {
    const documents = listLocalDocuments(context.app);
    const document = documents[context.operand % documents.length];
    if (document) await action(context, document);
  };
}

export const ACTIONS: Record<Action, (context: ActionContext) => unknown> = {
  saveSharedDocument,
  saveUnlinkedDocument: (context) => saveDocument(context, createUniquePdf(), {}),
  savePrivateDocument,
  saveInvalidFile: (context) => saveDocument(context, createInvalidPdf(), {}),
  replaceFile: withDocument(replaceFile),
  renameDocument: withDocument(({ app, operand }, { id }) =>
    edits.updateDocument(app, id, { title: `Title ${operand}` }),
  ),
  shareDocument: withDocument(shareDocument),
  makePrivate: withDocument(makePrivate),
  deleteDocument: withDocument(deleteDocument),
  savePosition: async ({ app, model }) =>
    model.savedPositionIds.push(await edits.savePosition(app)),
  disconnectPhone: ({ app }) => app.phone.device.setConnected(false),
  reconnectPhone: ({ app }) => app.phone.device.setConnected(true),
  terminateApp: ({ app }) => app.terminateProcess(),
  scheduleTermination: ({ app, operand }) => app.scheduleTermination(operand),
  deliverDuplicates: ({ network }) => network.deliverDuplicates(),
};
