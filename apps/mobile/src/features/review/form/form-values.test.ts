import { resolveCertTypes, type ExtractedFields } from '@vault/domain';
import { createDocument } from '../../../../../../packages/domain/test/factories';
import {
  createFormSchema,
  EMPTY_FORM_VALUES,
  getRenewalValues,
  resolveFormValues,
  type FormValues,
} from './form-values';

const NO_FIELDS: ExtractedFields = {
  title: null,
  issuer: null,
  issueDate: null,
  validUntil: null,
  certType: null,
  category: null,
  birthDate: null,
};
const FIRST_AID = { certType: 'first_aid', issueDate: '2024-04-12' };

interface Sources {
  initial?: Partial<FormValues>;
  extracted?: Partial<ExtractedFields>;
  user?: Partial<FormValues>;
}

function resolveValues({ initial, extracted, user = {} }: Sources): FormValues {
  return resolveFormValues({
    initialValues: { ...EMPTY_FORM_VALUES, ...initial },
    extractedFields: extracted ? { ...NO_FIELDS, ...extracted } : null,
    userValues: user,
    certTypes: resolveCertTypes([], 'en'),
    positions: [],
  });
}

function submitValues(sources: Sources) {
  return createFormSchema('Scan').parse(resolveValues(sources));
}

describe('validUntil', () => {
  const printed = { ...FIRST_AID, validUntil: '2027-04-11' };

  it.each<[string, Sources, string | null]>([
    ['is computed from the type', { extracted: FIRST_AID }, '2026-04-12'],
    [
      'follows a chosen type',
      { extracted: FIRST_AID, user: { certType: 'forklift' } },
      '2029-04-12',
    ],
    ['is the printed date before the computed one', { extracted: printed }, '2027-04-11'],
    [
      "is the user's entry before both",
      { extracted: printed, user: { validUntil: '2030-01-01' } },
      '2030-01-01',
    ],
    ['stays empty once cleared', { extracted: printed, user: { validUntil: null } }, null],
    ['is empty with doesNotExpire', { extracted: printed, user: { doesNotExpire: true } }, null],
    [
      'follows the issue date of a stored document if it was computed',
      { initial: { ...FIRST_AID, validUntil: '2026-04-12' }, user: { issueDate: '2025-01-31' } },
      '2027-01-31',
    ],
    [
      'stays on a stored document if it was not computed',
      { initial: printed, user: { issueDate: '2025-01-31' } },
      '2027-04-11',
    ],
  ])('%s', (_description, sources, expectedDate) => {
    expect(submitValues(sources).validUntil).toBe(expectedDate);
  });

  it('is empty while the issue date is half typed', () => {
    expect(
      resolveValues({ extracted: FIRST_AID, user: { issueDate: '12.0' } }).validUntil,
    ).toBeNull();
  });
});

describe('isPrivate', () => {
  it.each<[Sources, boolean]>([
    [{ extracted: { category: 'certificate' } }, false],
    [{ extracted: { category: 'payslip' } }, true],
    [{ extracted: { category: 'id' } }, true],
    [{ extracted: { category: 'certificate' }, user: { isPrivate: true } }, true],
    [{ extracted: { category: 'certificate' }, user: { category: 'id' } }, true],
    [{ extracted: { category: 'certificate' }, initial: { isPrivate: true } }, true],
    [{ extracted: { category: 'payslip' }, initial: { category: 'certificate' } }, true],
    [{ extracted: { category: 'payslip' }, user: { category: 'other' } }, true],
    [{ extracted: { category: 'payslip' }, user: { isPrivate: false } }, true],
    [{ extracted: { category: 'payslip' }, user: { category: 'other', isPrivate: false } }, false],
  ])('for %j is %j', (sources, expectedValue) => {
    expect(submitValues(sources).isPrivate).toBe(expectedValue);
  });
});

it("keeps a renewal's title but takes the new certificate's issuer", () => {
  const values = resolveValues({
    initial: { title: 'First aid', issuer: 'Old school' },
    extracted: { title: 'Teilnahmebescheinigung', issuer: 'New school' },
  });

  expect(values).toMatchObject({ title: 'First aid', issuer: 'New school' });
});

it('starts the renewal of a private document as private', () => {
  expect(getRenewalValues(createDocument({ isPrivate: true })).isPrivate).toBe(true);
});
