import fc from 'fast-check';

const ACTION_WEIGHTS = {
  saveSharedDocument: 3,
  saveUnlinkedDocument: 2,
  savePrivateDocument: 2,
  saveInvalidFile: 1,
  replaceFile: 4,
  renameDocument: 1,
  shareDocument: 3,
  makePrivate: 4,
  deleteDocument: 2,
  savePosition: 1,
  disconnectPhone: 3,
  reconnectPhone: 2,
  terminateApp: 1,
  scheduleTermination: 3,
  deliverDuplicates: 1,
};

const FAULT_WEIGHTS = {
  none: 14,
  lostRequest: 1,
  truncatedRequest: 1,
  lostResponse: 2,
  duplicate: 1,
  delayedDuplicate: 3,
  terminationBeforeResponse: 1,
};

export type Action = keyof typeof ACTION_WEIGHTS;
export type Fault = keyof typeof FAULT_WEIGHTS;

export interface Step {
  phoneIndex: 0 | 1;
  action: Action;
  /** Selects the document, or for `scheduleTermination` the number of storage checkpoints. */
  operand: number;
  /** How many sync rounds of the phone end before the next step. */
  syncCount: number;
}

export interface Schedule {
  tier: 'free' | 'pro';
  steps: Step[];
  /** The fault of each request, in order of arrival. */
  faults: Fault[];
}

function createWeightedArbitrary<Name extends string>(weights: Record<Name, number>) {
  const names = Object.keys(weights) as Name[];
  return fc.oneof(
    ...names.map((name) => ({ arbitrary: fc.constant(name), weight: weights[name] })),
  );
}

const stepArbitrary: fc.Arbitrary<Step> = fc.record({
  phoneIndex: fc.constantFrom(0, 1),
  action: createWeightedArbitrary(ACTION_WEIGHTS),
  operand: fc.nat(15),
  syncCount: fc.constantFrom(0, 0, 1, 3),
});

export const scheduleArbitrary: fc.Arbitrary<Schedule> = fc.record({
  tier: fc.constantFrom('pro', 'pro', 'free'),
  steps: fc.array(stepArbitrary, { minLength: 12, maxLength: 24 }),
  faults: fc.array(createWeightedArbitrary(FAULT_WEIGHTS), { minLength: 40, maxLength: 80 }),
});
