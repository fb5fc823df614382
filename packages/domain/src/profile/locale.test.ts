import { expect, it } from 'vitest';
import { resolveLocale } from './locale';

it.each([
  [['DE-at'], 'de'],
  [['fr', 'de', 'en'], 'de'],
  [['en-GB', 'de'], 'en'],
  [['fr'], 'en'],
  [[], 'en'],
])('resolves %j to %s', (languageTags, expected) => {
  expect(resolveLocale(languageTags)).toBe(expected);
});
