import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { positionInputSchema, positionPatchSchema } from './position';
import { findTimelineGaps, sortPositionsNewestFirst } from './timeline';

/** `period` is "startMonth/endMonth", or only "startMonth" for a current position. */
function createPosition(period: string) {
  const [startMonth = '', endMonth = null] = period.split('/');
  return { id: period, startMonth, endMonth };
}

function formatMonth(monthIndex: number): string {
  return new Date(Date.UTC(2000, monthIndex)).toISOString().slice(0, 7);
}

function findGapLengths(periods: string[]): number[] {
  return findTimelineGaps(periods.map(createPosition)).map(({ monthCount }) => monthCount);
}

describe('findTimelineGaps', () => {
  it.each([
    ['no position', [], []],
    ['a break of 6 months', ['2019-03/2022-06', '2023-01'], [6]],
    ['a break of 4 months', ['2019-03/2022-06', '2022-11'], [4]],
    ['a break of 3 months', ['2019-03/2022-06', '2022-10'], []],
    ['a course inside a job', ['2015-01/2022-06', '2016-01/2016-02', '2022-07'], []],
    ['a course after the start of a current job', ['2015-01', '2020-01/2020-02'], []],
  ])('measures %s', (_name, periods, expected) => {
    expect(findGapLengths(periods)).toEqual(expected);
  });

  it('names the position that ends the gap', () => {
    const positions = ['2023-01', '2023-01/2023-02', '2019-03/2022-06'].map(createPosition);

    expect(findTimelineGaps(positions)).toMatchObject([{ nextPositionId: '2023-01/2023-02' }]);
  });

  it('agrees with marking each covered month, for any positions', () => {
    const range = fc
      .tuple(fc.nat(100), fc.nat(20))
      .map(([start, length]) => ({ start, end: start + length }));
    const property = fc.property(fc.array(range), (ranges) => {
      const coverage = Array<string>(121).fill(' ');
      for (const { start, end } of ranges) coverage.fill('x', start, end + 1);
      const uncoveredRuns = coverage.join('').trim().match(/ {4,}/g) ?? [];

      const periods = ranges.map(({ start, end }) => `${formatMonth(start)}/${formatMonth(end)}`);

      expect(findGapLengths(periods)).toEqual(uncoveredRuns.map((run) => run.length));
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

it('sorts by start month, and a current position before an ended one', () => {
  const positions = ['2019-03/2022-06', '2023-01/2023-02', '2023-01'].map(createPosition);

  expect(sortPositionsNewestFirst(positions).map(({ id }) => id)).toEqual([
    '2023-01',
    '2023-01/2023-02',
    '2019-03/2022-06',
  ]);
});

it.each([
  ['an end in the start month', { endMonth: '2019-03' }, true],
  ['a blank end', { endMonth: ' ' }, true],
  ['an end before the start', { endMonth: '2019-02' }, false],
  ['a title of 120 characters', { title: 'x'.repeat(120) }, true],
  ['a title of 121 characters', { title: 'x'.repeat(121) }, false],
])('validates a position with %s', (_name, fields, expected) => {
  const input = { type: 'job', title: 'Electrician', startMonth: '2019-03', ...fields };

  expect(positionInputSchema.safeParse(input).success).toBe(expected);
});

it('adds no defaults to a position patch', () => {
  expect(positionPatchSchema.parse({ title: 'Foreman' })).toStrictEqual({ title: 'Foreman' });
});
