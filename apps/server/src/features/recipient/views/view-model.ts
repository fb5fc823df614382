import {
  countFullYearsBetween,
  getCalendarDate,
  type CalendarDate,
  type Position,
  type PositionType,
} from '@vault/domain';
import { findLimitError } from '../../merge/merge-limits';
import type { Visit, VisitAttempt } from '../access/authorize-visit';
import type {
  SelectedDocument,
  SharedLink,
  SharedPosition,
} from '../access/shared-link.repository';
import { groupDocuments } from '../document-groups';

// Pages get only these types, so a value that is not copied here cannot reach a recipient.

export interface DocumentView {
  path: string;
  title: string;
  issuer: string | null;
  issueDate: CalendarDate | null;
}

export type PeriodView = Pick<Position, 'startMonth' | 'endMonth'>;

interface PositionView extends Pick<Position, 'type' | 'title' | 'organisation'> {
  period: PeriodView | null;
}

export interface GroupView {
  subject: PositionView | 'cv' | 'other';
  documents: DocumentView[];
}

export interface ProfileView {
  displayName: string | null;
  headline: string | null;
  contactEmail: string | null;
  contactPhone: string | null;
  birth: { date: CalendarDate; age: number } | null;
  gender: string | null;
}

export interface LinkView {
  path: string;
  profile: ProfileView;
  message: string | null;
  lastDay: CalendarDate;
  groups: GroupView[];
  documentCount: number;
  canDownloadAll: boolean;
  fair: { name: string | null } | null;
  isOwnerPreview: boolean;
}

export function toLinkView(visit: Visit): LinkView {
  const { link, documents } = visit;
  return {
    path: visit.linkPath,
    profile: toProfileView(visit),
    message: link.message,
    lastDay: link.lastDay,
    groups: groupDocuments(visit).map((group) => ({
      subject:
        typeof group.subject === 'string' ? group.subject : toPositionView(link, group.subject),
      documents: group.documents.map((document) => toDocumentView(visit, document)),
    })),
    documentCount: documents.length,
    canDownloadAll: documents.length > 1 && !findLimitError(documents),
    fair: link.isFair ? { name: link.fairName } : null,
    isOwnerPreview: visit.visitor.isOwnerPreview,
  };
}

export function toDocumentView(
  { link, linkPath }: VisitAttempt,
  document: SelectedDocument,
): DocumentView {
  return {
    path: `${linkPath}/documents/${document.id}`,
    title: document.title,
    issuer: document.issuer,
    issueDate: hidesDates(link, document.positionType) ? null : document.issueDate,
  };
}

function toPositionView(link: SharedLink, position: SharedPosition): PositionView {
  const { type, title, organisation, startMonth, endMonth } = position;
  const period = hidesDates(link, type) ? null : { startMonth, endMonth };
  return { type, title, organisation, period };
}

/** The years of school or university reveal an age. */
function hidesDates(link: SharedLink, positionType: PositionType | null): boolean {
  return link.hideAge && positionType === 'education';
}

function toProfileView({ link, now }: VisitAttempt): ProfileView {
  return {
    displayName: link.displayName,
    headline: link.headline,
    contactEmail: link.contactEmail,
    contactPhone: link.contactPhone,
    birth: link.hideAge ? null : toBirthView(link, now),
    gender: link.hideGender ? null : link.gender,
  };
}

function toBirthView({ birthDate, timeZone }: SharedLink, now: Date): ProfileView['birth'] {
  if (birthDate === null) return null;
  return { date: birthDate, age: countFullYearsBetween(birthDate, getCalendarDate(now, timeZone)) };
}
