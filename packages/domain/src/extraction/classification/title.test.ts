import { describe, expect, it } from 'vitest';
import { extractFromRows } from '../../../test/extraction/pages';

const BODY_ROWS = ['Anna Roth', 'Hubwerk GmbH', 'Bremen, 12.04.2024'];

describe('title', () => {
  it.each([
    [['# Arbeitszeugnis'], 'Arbeitszeugnis'],
    [['# © Priifungszeugnis |'], 'Prüfungszeugnis'],
    [['# Fahrausweis', 'für Krane'], 'Fahrausweis für Krane'],
    [['# Certificate', '# Fire Warden'], 'Certificate: Fire Warden'],
    [['# Führerschein für Gabelstapler'], 'Führerschein für Gabelstapler'],
    [['# First Aid at Work'], 'First Aid at Work'],
    [['# Stefan Obermüller'], null],
  ])('of %j is %j', (rows, expected) => {
    expect(extractFromRows([...rows, ...BODY_ROWS]).title).toBe(expected);
  });
});
