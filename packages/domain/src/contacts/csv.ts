import Papa from 'papaparse';
import type { Contact } from './contact';

export type CsvDelimiter = ',' | ';';

// papaparse's own pattern misses a cell that contains a line break.
const FORMULA_PREFIX_PATTERN = /^[=+\-@\t\r]/;
const COLUMN_NAMES = ['company', 'name', 'email', 'note', 'captured_at'];

/** The byte order mark makes Excel read the file as UTF-8. */
export function formatContactsCsv(contacts: readonly Contact[], delimiter: CsvDelimiter): string {
  const rows = contacts.map(({ company, name, email, note, at }) =>
    Papa.unparse([[company, name, email, note ?? '', at]], {
      delimiter,
      quotes: true,
      escapeFormulae: FORMULA_PREFIX_PATTERN,
    }),
  );
  return `${Papa.BYTE_ORDER_MARK}${[COLUMN_NAMES.join(delimiter), ...rows].join('\r\n')}\r\n`;
}
