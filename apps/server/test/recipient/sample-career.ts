import type { DocumentInput, PositionPatch } from '@vault/domain';
import type { HttpOwner } from './http-owner';

const PROFILE = {
  displayName: 'Mara Lindqvist',
  headline: 'Industrial electrician with ten years in plant maintenance',
  contactEmail: 'mara.lindqvist@example.com',
  contactPhone: '+49 421 5550123',
};

const POSITIONS = [
  {
    type: 'job',
    title: 'Maintenance electrician',
    organisation: 'Nordhafen Logistik GmbH',
    startMonth: '2023-01',
  },
  {
    type: 'job',
    title: 'Electrician',
    organisation: 'Elektro Brandt KG',
    startMonth: '2019-03',
    endMonth: '2022-06',
  },
  {
    type: 'training',
    title: 'Apprenticeship',
    organisation: 'Stadtwerke Weserland',
    startMonth: '2011-08',
    endMonth: '2015-01',
  },
  {
    type: 'education',
    title: 'Secondary school',
    organisation: 'Oberschule am Deich',
    startMonth: '2005-08',
    endMonth: '2011-06',
  },
] satisfies PositionPatch[];

const TITLES = [
  'Employer reference',
  'First aid certificate',
  'Forklift licence',
  'Safety qualification',
  'Final examination',
];

/** Stores a profile, 4 positions, a CV and 19 certificates. Returns the ids of the documents. */
export async function createSampleCareer(owner: HttpOwner, pdf: Buffer): Promise<string[]> {
  await owner.sendRequest('PATCH', '/v1/profile', PROFILE);
  const documents: DocumentInput[] = [
    { title: 'Curriculum vitae', category: 'cv', issueDate: '2027-01-04' },
  ];
  for (const position of POSITIONS) {
    const positionId = await owner.createPosition(position);
    const fields = {
      positionId,
      issuer: position.organisation,
      issueDate: `${position.startMonth}-28`,
    };
    documents.push(
      ...TITLES.map((title) => ({ ...fields, title, category: 'certificate' as const })),
    );
  }
  return Promise.all(documents.slice(0, 20).map((fields) => owner.createDocument(fields, pdf)));
}
