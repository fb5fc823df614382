import { expect, it } from 'vitest';
import { splitIntoRuns } from './text-runs';

it.each([
  { text: 'Jane Doe', expected: [['ltr', 'Jane Doe']] },
  { text: 'محمد علي', expected: [['rtl', 'محمد علي']] },
  {
    text: 'Acme דוד',
    expected: [
      ['ltr', 'Acme '],
      ['rtl', 'דוד'],
    ],
  },
  {
    text: 'דוד 24',
    expected: [
      ['ltr', '24'],
      ['rtl', 'דוד '],
    ],
  },
  { text: '', expected: [] },
])('orders the runs of $text from left to right', ({ text, expected }) => {
  expect(splitIntoRuns(text).map((run) => [run.direction, run.text])).toEqual(expected);
});
