import {
  DEFAULT_DOCUMENT_FIELDS,
  resolveCertTypes,
  type Link,
  type Snapshot,
  type VaultDocument,
} from '../src';

export const TEST_TIME = '2027-01-07T11:00:00.000Z';

export function createDocument(fields: Partial<VaultDocument> = {}): VaultDocument {
  return {
    ...DEFAULT_DOCUMENT_FIELDS,
    id: 'document',
    title: 'Certificate',
    category: 'certificate',
    fileVersion: 1,
    fileSha256: 'current',
    mimeType: 'application/pdf',
    pageCount: 1,
    sizeBytes: 1000,
    isSigned: false,
    createdAt: TEST_TIME,
    updatedAt: TEST_TIME,
    ...fields,
  };
}

export function createLink(fields: Partial<Link> = {}): Link {
  return {
    id: 'link',
    url: 'https://vault.example/s/token',
    label: 'Application',
    recipientName: null,
    message: null,
    expiresAt: '2027-03-31T22:00:00.000Z',
    lastDay: '2027-03-31',
    state: 'active',
    hasPin: false,
    watermark: false,
    hideAge: true,
    hideGender: true,
    includeNewDocuments: true,
    notifyOnFirstAccess: false,
    isFair: false,
    fairName: null,
    documentIds: ['document'],
    positionIds: ['position'],
    createdAt: TEST_TIME,
    ...fields,
  };
}

/** The live link "link" shows the document "document" of the position "position". */
export function createSnapshot(fields: Partial<Snapshot> = {}): Snapshot {
  return {
    databaseEpoch: 'epoch',
    profile: {
      id: 'user',
      email: 'mara@example.org',
      hasPassword: false,
      displayName: null,
      birthDate: null,
      gender: null,
      headline: null,
      contactEmail: null,
      contactPhone: null,
      hideAgeByDefault: true,
      hideGenderByDefault: true,
      sendReminderEmails: true,
      locale: 'en',
      timeZone: 'Europe/Berlin',
      tier: 'free',
      tierSource: 'none',
      tierExpiresAt: null,
      createdAt: TEST_TIME,
    },
    positions: [
      {
        id: 'position',
        type: 'job',
        title: 'Electrician',
        organisation: null,
        startMonth: '2019-03',
        endMonth: null,
        note: null,
        updatedAt: TEST_TIME,
      },
    ],
    documents: [createDocument({ positionId: 'position' })],
    links: [createLink()],
    certTypes: resolveCertTypes([], 'en'),
    reminders: [],
    ...fields,
  };
}
