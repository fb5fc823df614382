import { addDays, type VaultDocument } from '@vault/domain';
import { createDocument } from '../../../../../packages/domain/test/factories';
import { getReminderSources, planNotifications } from './plan-notifications';

type PlanOptions = Partial<Parameters<typeof planNotifications>[0]>;

/** By default, a document's notifyAt is 2027-03-11T09:00+01:00. */
function createPlan(documents: Partial<VaultDocument>[], options: PlanOptions = {}) {
  return planNotifications({
    sources: getReminderSources(
      documents.map((fields) => createDocument({ validUntil: '2027-04-10', ...fields })),
    ),
    isEnabled: true,
    deliveries: [],
    scheduledIds: [],
    now: new Date('2027-01-07T12:00:00+01:00'),
    timeZone: 'Europe/Berlin',
    ...options,
  });
}

const NO_NOTIFICATIONS = { overdue: [], upcoming: [] };

it.each([
  ['2027-04-10', 30, 'Europe/Berlin', '2027-03-11T08:00:00.000Z'],
  ['2027-04-10', 7, 'Europe/Berlin', '2027-04-03T07:00:00.000Z'],
  ['2027-04-11', 14, 'Europe/Berlin', '2027-03-28T07:00:00.000Z'],
  ['2027-11-07', 7, 'Europe/Berlin', '2027-10-31T08:00:00.000Z'],
  ['2027-04-10', 30, 'Asia/Kolkata', '2027-03-11T03:30:00.000Z'],
] as const)(
  'schedules %s minus %i days in %s at %s',
  (validUntil, reminderLeadDays, timeZone, notifyAt) => {
    const plan = createPlan([{ validUntil, reminderLeadDays }], { timeZone });

    expect(plan.upcoming).toMatchObject([{ notifyAt }]);
  },
);

it('schedules only the nearest 60', () => {
  const documents = Array.from({ length: 62 }, (_, index) => ({
    id: `document-${index}`,
    validUntil: addDays('2027-12-31', -index),
  }));

  const { upcoming } = createPlan(documents);

  expect(upcoming).toHaveLength(60);
  expect(upcoming.at(-1)?.validUntil).toBe('2027-12-29');
});

it.each<Partial<VaultDocument>>([
  { validUntil: null },
  { validUntil: '2027-01-06' },
  { validUntil: '2027-04-10', reminderDismissedFor: '2027-04-10' },
])('plans nothing for %j', (fields) => {
  expect(createPlan([fields])).toMatchObject(NO_NOTIFICATIONS);
});

it.each<Partial<VaultDocument>>([{ isPrivate: true }, { category: 'id' }, { category: 'payslip' }])(
  'omits the title for %j',
  (fields) => {
    expect(createPlan([fields]).upcoming).toMatchObject([{ title: null }]);
  },
);

it('notifies at once on the last valid day', () => {
  expect(createPlan([{ validUntil: '2027-01-07' }]).overdue).toHaveLength(1);
});

it('cancels a scheduled notification without a document', () => {
  const plan = createPlan([{ id: 'own' }], { scheduledIds: ['own', 'unknown'] });

  expect(plan.cancelledIds).toEqual(['unknown']);
});

it('notifies about a reminder that became due while notifications were disabled', () => {
  const { deliveries } = createPlan([{}], {
    deliveries: createPlan([{}]).deliveries,
    isEnabled: false,
  });

  const plan = createPlan([{}], { deliveries, now: new Date('2027-03-20T12:00:00Z') });

  expect(plan.overdue).toHaveLength(1);
});

describe('after the notifyAt of a scheduled notification', () => {
  const { deliveries } = createPlan([{}]);
  const now = new Date('2027-03-11T10:00:00+01:00');

  it('does not notify again', () => {
    expect(createPlan([{}], { deliveries, now })).toMatchObject(NO_NOTIFICATIONS);
  });

  it('does not notify again in a time zone where it is not yet 09:00', () => {
    const plan = createPlan([{}], { deliveries, now, timeZone: 'America/New_York' });

    expect(plan).toMatchObject(NO_NOTIFICATIONS);
  });

  it('does not notify again when a dismissal is undone', () => {
    const dismissed = createPlan([{ reminderDismissedFor: '2027-04-10' }], { deliveries, now });

    const plan = createPlan([{}], { deliveries: dismissed.deliveries, now });

    expect(plan).toMatchObject(NO_NOTIFICATIONS);
  });

  it('does not notify again for another lead time that has also passed', () => {
    const plan = createPlan([{ reminderLeadDays: 14 }], {
      deliveries,
      now: new Date('2027-04-01T12:00:00Z'),
    });

    expect(plan).toMatchObject(NO_NOTIFICATIONS);
  });

  it('schedules another lead time that has not passed', () => {
    const plan = createPlan([{ reminderLeadDays: 7 }], { deliveries, now });

    expect(plan.upcoming).toMatchObject([{ notifyAt: '2027-04-03T07:00:00.000Z' }]);
  });

  it('notifies about a new valid-until date', () => {
    const plan = createPlan([{ validUntil: '2027-03-20' }], { deliveries, now });

    expect(plan.overdue).toMatchObject([{ validUntil: '2027-03-20' }]);
  });

  it('replaces an alarm that never fired with an immediate notification', () => {
    const plan = createPlan([{}], { deliveries, now, scheduledIds: ['document'] });

    expect(plan).toMatchObject({
      cancelledIds: ['document'],
      overdue: [{ documentId: 'document' }],
    });
  });

  it.each<[Partial<VaultDocument>[], string[]]>([
    [[{}], []],
    [[{ isPrivate: true }], ['document']],
    [[{ category: 'id', validUntil: '2028-01-01' }], ['document']],
    [[], ['document']],
  ])('with the documents %j, removes the displayed notifications %j', (documents, expectedIds) => {
    expect(createPlan(documents, { deliveries, now }).cancelledIds).toEqual(expectedIds);
  });

  it('keeps a displayed notification that has no title', () => {
    const firstPlan = createPlan([{ isPrivate: true }]);

    const plan = createPlan([{ isPrivate: true }], { deliveries: firstPlan.deliveries, now });

    expect(plan.cancelledIds).toEqual([]);
  });

  it('drops the delivery of a deleted document', () => {
    expect(createPlan([], { deliveries, now }).deliveries).toEqual([]);
  });
});
