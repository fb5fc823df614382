import { readFile } from 'node:fs/promises';
import { PDF } from '@libpdf/core';
import {
  addDays,
  addMonths,
  type CalendarDate,
  type DocumentInput,
  type PositionInput,
  type ProfilePatch,
} from '@vault/domain';
import { A4_SIZE, createJpegPdf } from '../test/pdf/create-pdf';

const SAMPLES_URL = new URL('../../../samples/', import.meta.url);

export type DemoDocument = DocumentInput & { pdf: Buffer };
type DemoPosition = Omit<PositionInput, 'note'> & { documents: DemoDocument[] };

export const DEMO_PROFILE: ProfilePatch = {
  displayName: 'Mara Lindqvist',
  birthDate: '1994-08-23',
  gender: 'Female',
  headline: 'Electrician and wind turbine service technician',
  contactEmail: 'mara.lindqvist@example.org',
};

async function readSampleAsPdf(fileName: string): Promise<Buffer> {
  const bytes = await readFile(new URL(fileName, SAMPLES_URL));
  return fileName.endsWith('.jpg') ? createJpegPdf([bytes]) : bytes;
}

// Each redaction covers the printed birth date.
export const DEMO_CV: DemoDocument = {
  title: 'CV',
  category: 'cv',
  issueDate: '2026-09-14',
  redactions: [{ pageIndex: 0, left: 0.29, top: 0.263, width: 0.11, height: 0.02 }],
  pdf: await readSampleAsPdf('cv.pdf'),
};

const JOURNEYMAN_CERTIFICATE: DemoDocument = {
  title: 'Journeyman certificate',
  category: 'certificate',
  issuer: 'Handwerkskammer Unterweser',
  issueDate: '2015-01-30',
  redactions: [{ pageIndex: 0, left: 0.345, top: 0.279, width: 0.315, height: 0.021 }],
  pdf: await readSampleAsPdf('journeyman-certificate.jpg'),
};

const EMPLOYER_REFERENCE: DemoDocument = {
  title: 'Employer reference',
  category: 'reference',
  issuer: 'Elektro Tiedemann GmbH',
  issueDate: '2022-06-30',
  redactions: [{ pageIndex: 0, left: 0.383, top: 0.228, width: 0.108, height: 0.022 }],
  pdf: await readSampleAsPdf('employer-reference.pdf'),
};

const FORKLIFT_LICENCE: DemoDocument = {
  title: 'Forklift licence',
  category: 'certificate',
  issuer: 'Hubwerk Akademie GmbH',
  issueDate: '2022-03-18',
  certType: 'forklift',
  redactions: [{ pageIndex: 0, left: 0.368, top: 0.322, width: 0.132, height: 0.031 }],
  pdf: await readSampleAsPdf('forklift-licence.jpg'),
};

const FIRST_AID_CERTIFICATE: DemoDocument = {
  title: 'First aid certificate',
  category: 'certificate',
  issuer: 'Sanitätsschule Weserland gGmbH',
  issueDate: '2024-04-12',
  certType: 'first_aid',
  redactions: [{ pageIndex: 0, left: 0.382, top: 0.482, width: 0.236, height: 0.024 }],
  pdf: await readSampleAsPdf('first-aid-certificate.jpg'),
};

const PAYSLIP: DemoDocument = {
  title: 'Pay slip October 2026',
  category: 'payslip',
  issuer: 'Nordbrise Windservice GmbH',
  issueDate: '2026-10-27',
  isPrivate: true,
  pdf: await readSampleAsPdf('payslip.pdf'),
};

async function createExpiringCertificate(today: CalendarDate): Promise<DemoDocument> {
  const title = 'GWO Basic Safety Training';
  const issuer = 'Deichlicht Trainingszentrum GmbH';
  const validUntil = addDays(today, 40);
  const issueDate = addMonths(validUntil, -24);
  const lines = [
    issuer,
    'Mara Lindqvist has completed all modules of the training.',
    `Issued on ${issueDate}`,
    `Valid until ${validUntil}`,
  ];

  const document = PDF.create();
  const page = document.addPage(A4_SIZE);
  page.drawText(title, { x: 72, y: 720, size: 26 });
  lines.forEach((line, index) => page.drawText(line, { x: 72, y: 670 - index * 28, size: 13 }));
  const pdf = Buffer.from(await document.save());
  return { title, category: 'certificate', issuer, issueDate, certType: 'gwo', validUntil, pdf };
}

/** The second position has no evidence, and a gap of 6 months precedes the last one. */
export async function createDemoPositions(today: CalendarDate): Promise<DemoPosition[]> {
  return [
    {
      type: 'training',
      title: 'Apprentice electrician',
      organisation: 'Haustechnik Brünjes KG',
      startMonth: '2011-08',
      endMonth: '2015-01',
      documents: [JOURNEYMAN_CERTIFICATE],
    },
    {
      type: 'job',
      title: 'Journeyman electrician',
      organisation: 'Haustechnik Brünjes KG',
      startMonth: '2015-02',
      endMonth: '2019-02',
      documents: [],
    },
    {
      type: 'job',
      title: 'Electrician',
      organisation: 'Elektro Tiedemann GmbH',
      startMonth: '2019-03',
      endMonth: '2022-06',
      documents: [FORKLIFT_LICENCE, EMPLOYER_REFERENCE],
    },
    {
      type: 'job',
      title: 'Service technician',
      organisation: 'Nordbrise Windservice GmbH',
      startMonth: '2023-01',
      endMonth: null,
      documents: [FIRST_AID_CERTIFICATE, await createExpiringCertificate(today), PAYSLIP],
    },
  ];
}
