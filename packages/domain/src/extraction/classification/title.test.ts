import { describe, expect, it } from 'vitest';
import { extractFromRows } from '../../../test/extraction/pages';

const BODY_ROWS = ['Anna Roth', 'Hubwerk GmbH', 'Bremen, 12.04.2024'];

describe('title', () => {
  it.each([
    [['# Arbeitszeugnis'], 'Arbeitszeugnis'],
    [['# © Priifungszeugnis |'], 'Prüfungszeugnis'],
    [['# Fahrausweis', 'für Krane'], 'Fahrausweis für Krane'],
    [['# Certificate of', '# Achievement'], 'Certificate of Achievement'],
    [['# Certificate', '# Fire Warden'], 'Certificate: Fire Warden'],
    [['# Führerschein für Gabelstapler'], 'Führerschein für Gabelstapler'],
    [['# First Aid at Work'], 'First Aid at Work'],
    [['# Stefan Obermüller'], null],
    [['Date of award'], null],
  ])('of %j is %j', (rows, expected) => {
    expect(extractFromRows([...rows, ...BODY_ROWS]).title).toBe(expected);
  });

  it.each([
    [['# Arbeitszeugnis für Frau Roth'], 'Arbeitszeugnis'],
    [['# Zeugnis', 'für Anna Roth, geb. 03.05.1988'], 'Zeugnis für Anna Roth'],
    [['# Reference: Ms. Roth'], 'Reference'],
    [['# Reference for Anna Roth (born 3 May 1988)'], 'Reference for Anna Roth'],
  ])("of %j is %j, without the holder's gender or birth date", (rows, expected) => {
    expect(extractFromRows([...rows, ...BODY_ROWS]).title).toBe(expected);
  });
});
