import { randomUUID } from 'node:crypto';
import {
  canAddLink,
  hasFeature,
  type Link,
  type LinkInput,
  type LinkPatch,
  type Tier,
} from '@vault/domain';
import type { Updateable } from 'kysely';
import type { Tables } from '../../database/database';
import type { LinkRow } from '../../database/tables/links';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import { runMutation } from '../sync/mutation';
import { assertFeature } from '../users/entitlement';
import { setLinkContents } from './link-contents';
import { resolveLinkExpiry } from './link-expiry';
import { toLinkRecord } from './link-record';
import { generateLinkToken, hashPin } from './link-secrets';
import {
  countUnwithdrawnLinks,
  getLink,
  hasLink,
  insertLink,
  updateLink,
} from './links.repository';

export function createLink(
  dependencies: Dependencies,
  userId: string,
  input: LinkInput,
): Promise<Link> {
  const { keyring } = dependencies;
  const { id = randomUUID(), documentIds, positionIds = [], expiresAt, pin, ...fields } = input;

  return runMutation(dependencies, userId, async (context) => {
    const { transaction, user, tier, now } = context;
    if (await hasLink(transaction, id)) {
      return toLinkRecord(dependencies, user, await getLink(transaction, userId, id));
    }

    const linkCount = await countUnwithdrawnLinks(transaction, userId);
    if (!canAddLink(tier, linkCount)) {
      throw new ApiError(
        'link_limit_reached',
        `linkCount ${linkCount} has reached maxLinkCount of tier ${tier}`,
      );
    }
    assertPaidOptions(tier, input, null);

    await insertLink(transaction, {
      watermark: hasFeature(tier, 'watermark'),
      hideAge: user.hideAgeByDefault,
      hideGender: user.hideGenderByDefault,
      ...fields,
      ...generateLinkToken(keyring, user, id),
      ...resolveLinkExpiry(expiresAt, user.timeZone, now),
      id,
      userId,
      pinHash: pin ? hashPin(keyring, id, pin) : null,
      createdAt: now,
    });
    await setLinkContents(context, id, { documentIds, positionIds });
    return toLinkRecord(dependencies, user, await getLink(transaction, userId, id));
  });
}

export function patchLink(
  dependencies: Dependencies,
  userId: string,
  id: string,
  patch: LinkPatch,
): Promise<Link> {
  const { documentIds, positionIds, expiresAt, pin, ...fields } = patch;

  return runMutation(dependencies, userId, async (context) => {
    const { transaction, user, tier, now } = context;
    const link = await getLink(transaction, userId, id);
    if (link.withdrawnAt !== null) throw new ApiError('link_withdrawn', `Link ${id} is withdrawn`);
    assertPaidOptions(tier, patch, link);

    const expiry = expiresAt === undefined ? {} : resolveLinkExpiry(expiresAt, user.timeZone, now);
    const changes: Updateable<Tables['links']> = { ...fields, ...expiry };
    if (pin !== undefined) {
      changes.pinHash = pin === null ? null : hashPin(dependencies.keyring, id, pin);
    }
    await updateLink(transaction, link, changes);

    if (documentIds !== undefined || positionIds !== undefined) {
      await setLinkContents(context, id, {
        documentIds: documentIds ?? link.documentIds,
        positionIds: positionIds ?? link.positionIds,
      });
    }
    return toLinkRecord(dependencies, user, await getLink(transaction, userId, id));
  });
}

export function withdrawLink(
  dependencies: Dependencies,
  userId: string,
  id: string,
): Promise<Link> {
  return runMutation(dependencies, userId, async ({ transaction, user, now }) => {
    const link = await getLink(transaction, userId, id);
    const withdrawnAt = link.withdrawnAt ?? now.toISOString();
    await updateLink(transaction, link, { withdrawnAt });
    return toLinkRecord(dependencies, user, { ...link, withdrawnAt });
  });
}

/** Only switching an option on needs the paid tier, so a downgraded owner can still edit a link. */
function assertPaidOptions(tier: Tier, patch: LinkPatch, previous: LinkRow | null): void {
  if (patch.pin) assertFeature(tier, 'pin');
  if (patch.watermark && !previous?.watermark) assertFeature(tier, 'watermark');
  if (patch.isFair && !previous?.isFair) assertFeature(tier, 'fairMode');
  if (patch.notifyOnFirstAccess && !previous?.notifyOnFirstAccess) assertFeature(tier, 'accessLog');
}
