import { createLink, type Owner } from '../factories';
import { CONTACT_FORM, createVisitor } from './visitor';

/** Creates a fair link with one `open` event and the contact Jane Doe. */
export async function createVisitedFairLink(owner: Owner, documentIds: string[]): Promise<void> {
  const link = await createLink(owner, { documentIds, isFair: true, fairName: 'Jobmesse' });
  const visitor = createVisitor(owner.server, link);
  await visitor.openLink();
  await visitor.postForm('/contacts', CONTACT_FORM);
}
