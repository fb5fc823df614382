import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import type { Contact } from './contact';
import { formatContactsCsv, type CsvDelimiter } from './csv';

const contact: Contact = {
  id: '1',
  linkId: 'link',
  company: 'Müller; "Söhne", KG',
  name: 'Jane Doe',
  email: 'jane@example.com',
  note: null,
  at: '2027-01-07T11:00:00.000Z',
};

function roundTripNote(note: string, delimiter: CsvDelimiter): string[][] {
  const csv = formatContactsCsv([{ ...contact, note }], delimiter);
  return Papa.parse<string[]>(csv, { delimiter, newline: '\r\n', skipEmptyLines: true }).data.slice(
    1,
  );
}

it('writes a BOM, the header and quoted rows with CRLF', () => {
  expect(formatContactsCsv([contact], ',')).toBe(
    '\uFEFFcompany,name,email,note,captured_at\r\n' +
      '"Müller; ""Söhne"", KG","Jane Doe","jane@example.com","","2027-01-07T11:00:00.000Z"\r\n',
  );
});

it('writes only the header without contacts', () => {
  expect(formatContactsCsv([], ';')).toBe('\uFEFFcompany;name;email;note;captured_at\r\n');
});

describe.each([',', ';'] as const)('with the delimiter %s', (delimiter) => {
  it.each(['=1+1', '+49 421\n12345', '-1', '@SUM(A1)', '\t=1'])(
    'puts an apostrophe before %j',
    (note) => {
      expect(roundTripNote(note, delimiter)[0]?.[3]).toBe(`'${note}`);
    },
  );

  it('keeps any note in the fourth of 5 columns', () => {
    const text = fc.string({ unit: fc.constantFrom('"', ',', ';', '\r', '\n', '=', ' ', 'ü') });
    const property = fc.property(text, (suffix) => {
      const { company, name, email, at } = contact;

      expect(roundTripNote(`Note${suffix}`, delimiter)).toEqual([
        [company, name, email, `Note${suffix}`, at],
      ]);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
