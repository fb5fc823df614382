import { describe, expect, it } from 'vitest';
import { extractFromRows } from '../../../test/extraction/pages';
import { DEFAULT_CERT_TYPES } from '../../documents/default-cert-types';

const NAMED_CERT_TYPES = DEFAULT_CERT_TYPES.flatMap(({ code, names }) =>
  Object.values(names).map((name) => ({ code, name })),
);

describe('certificate type', () => {
  it.each(NAMED_CERT_TYPES)('of $name is $code', ({ code, name }) => {
    expect(extractFromRows(['# Certificate', name]).certType).toBe(code);
  });

  it.each(['Hubarbeitsbithnen', 'Hubarbeitsbiihnen', 'Hubarbeitsbuehnen'])(
    'is read from the misspelt umlaut in %j',
    (row) => {
      expect(extractFromRows(['# Nachweis', row]).certType).toBe('mewp');
    },
  );

  it('is the scheme, not one of its modules', () => {
    expect(
      extractFromRows(['# First Aid', 'according to the GWO standard', 'Anna Roth']).certType,
    ).toBe('gwo');
  });

  it('is not a certificate that a disclaimer names', () => {
    const rows = [
      '# Nachweis',
      'Bedienen von Hubarbeitsbühnen',
      'Er ersetzt keinen Staplerschein.',
    ];

    expect(extractFromRows(rows).certType).toBe('mewp');
  });

  it('is null for a diploma that lists first aid as a subject', () => {
    expect(extractFromRows(['# Abschlusszeugnis', 'Erste Hilfe\tgut']).certType).toBeNull();
  });

  it('is null for a reference that mentions a licence', () => {
    expect(
      extractFromRows(['# Arbeitszeugnis', 'Er besitzt den Staplerschein.']).certType,
    ).toBeNull();
  });
});
