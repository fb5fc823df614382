import {
  addDays,
  DEFAULT_LINK_DURATION_DAYS,
  hasFeature,
  type CalendarDate,
  type Link,
  type Profile,
  type Tier,
} from '@vault/domain';
import type { NewLinkOptions } from '../../../navigation/routes';
import { generatePin } from './generate-pin';
import type { LinkFormValues } from './link-form';

interface OwnerContext {
  profile: Profile;
  tier: Tier;
  today: CalendarDate;
}

export function getEditValues(link: Link, profile: Profile): LinkFormValues {
  const { id, url, state, expiresAt, createdAt, fairName, ...fields } = link;
  return { ...fields, displayName: profile.displayName ?? '', pin: null };
}

export function getNewLinkValues(
  owner: OwnerContext,
  sourceLink: Link | undefined,
  { contact, isFair }: NewLinkOptions,
): LinkFormValues {
  const values = sourceLink ? getDuplicateValues(owner, sourceLink) : getDefaultValues(owner);
  if (!contact) return { ...values, isFair: isFair ?? values.isFair };
  return { ...values, label: contact.company, recipientName: contact.name, isFair: false };
}

function getDefaultValues({ profile, tier, today }: OwnerContext): LinkFormValues {
  return {
    displayName: profile.displayName ?? '',
    label: '',
    recipientName: null,
    message: null,
    lastDay: addDays(today, DEFAULT_LINK_DURATION_DAYS),
    documentIds: [],
    positionIds: [],
    includeNewDocuments: true,
    hideAge: profile.hideAgeByDefault,
    hideGender: profile.hideGenderByDefault,
    hasPin: false,
    pin: null,
    watermark: hasFeature(tier, 'watermark'),
    notifyOnFirstAccess: false,
    isFair: false,
  };
}

/** Omits the label, recipient and message, which would address the previous employer. */
function getDuplicateValues(owner: OwnerContext, link: Link): LinkFormValues {
  const { tier } = owner;
  const hasPin = link.hasPin && hasFeature(tier, 'pin');
  return {
    ...getDefaultValues(owner),
    documentIds: link.documentIds,
    positionIds: link.positionIds,
    includeNewDocuments: link.includeNewDocuments,
    hideAge: link.hideAge,
    hideGender: link.hideGender,
    hasPin,
    pin: hasPin ? generatePin() : null,
    watermark: link.watermark && hasFeature(tier, 'watermark'),
    notifyOnFirstAccess: link.notifyOnFirstAccess && hasFeature(tier, 'accessLog'),
    isFair: link.isFair && hasFeature(tier, 'fairMode'),
  };
}
