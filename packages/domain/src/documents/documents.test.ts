import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createDocument } from '../../test/factories';
import { computeValidUntil, resolveCertTypes } from './cert-type';
import { documentFormSchema, documentPatchSchema } from './document';
import { createFileName } from './file-name';

describe('createFileName', () => {
  it.each([
    ['Prüfung, "Teil 1/2"', 'Prüfung, Teil 1-2.pdf'],
    ['Диплом', 'Диплом.pdf'],
    ['First\r\naid', 'First aid.pdf'],
    ['CV\u202Eexe', 'CV exe.pdf'],
    ['...', 'document.pdf'],
    ['Aux', 'Aux_.pdf'],
    ['Contract', 'Contract.pdf'],
  ])('turns %j into %j', (title, expected) => {
    expect(createFileName(title, 'pdf')).toBe(expected);
  });

  it('gives any title a safe name within 255 bytes', () => {
    const anyCharacter = fc.string({ unit: 'binary', minLength: 1, maxLength: 1 });
    const unit = fc.oneof(anyCharacter, fc.constantFrom('/', '\\', '.', ' ', '\0', ':', '\uD800'));
    const property = fc.property(fc.string({ unit, maxLength: 200, size: 'max' }), (title) => {
      const fileName = createFileName(title, 'pdf');

      expect(fileName).not.toMatch(/^[. ]|[/\\:\p{Cc}\p{Cs}]/u);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

describe('certificate types', () => {
  const certTypes = resolveCertTypes(
    [
      { code: 'own', name: 'Own type', validityMonths: 6 },
      { code: 'forklift', name: 'Ignored', validityMonths: 12 },
    ],
    'de',
  );

  it("keep a default type's translated name with the user's period", () => {
    expect(certTypes.filter(({ code }) => code === 'forklift')).toEqual([
      { code: 'forklift', name: 'Staplerschein', validityMonths: 12 },
    ]);
  });

  it.each([
    ['2024-04-12', 'first_aid', '2026-04-12'],
    ['2024-04-12', 'own', '2024-10-12'],
    ['2024-04-12', null, null],
    [null, 'first_aid', null],
  ])('give issueDate %s and certType %s the validUntil %s', (issueDate, certType, expected) => {
    expect(computeValidUntil({ issueDate, certType }, certTypes)).toBe(expected);
  });
});

describe('document schemas', () => {
  it.each([
    ['2024-04-11', false],
    ['2024-04-12', true],
    [null, true],
  ])('validate validUntil %s against issueDate 2024-04-12 in the form', (validUntil, expected) => {
    const fields = createDocument({ issueDate: '2024-04-12', validUntil });

    expect(documentFormSchema.safeParse(fields).success).toBe(expected);
  });

  it('add no defaults to a patch', () => {
    expect(documentPatchSchema.parse({ title: 'CV' })).toStrictEqual({ title: 'CV' });
  });

  it.each([
    [{ pageIndex: 29 }, true],
    [{ pageIndex: 30 }, false],
    [{ width: 0 }, false],
    [{ left: 72 }, false],
  ])('validate a redaction with %j', (fields, expected) => {
    const redactions = [{ pageIndex: 0, left: 0, top: 0, width: 1, height: 1, ...fields }];

    expect(documentPatchSchema.safeParse({ redactions }).success).toBe(expected);
  });
});
