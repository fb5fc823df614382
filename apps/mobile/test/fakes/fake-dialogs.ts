import type { Confirmation, Dialogs } from '../../src/platform/dialogs';

export interface FakeDialogs extends Dialogs {
  confirmations: Confirmation[];
  /** Queues the answer to one dialog. A dialog without a queued answer is confirmed. */
  queueAnswer: (isConfirmed: boolean) => void;
}

export function createFakeDialogs(): FakeDialogs {
  const confirmations: Confirmation[] = [];
  const queuedAnswers: boolean[] = [];
  return {
    requestConfirmation(confirmation) {
      confirmations.push(confirmation);
      return Promise.resolve(queuedAnswers.shift() ?? true);
    },
    confirmations,
    queueAnswer: (isConfirmed) => void queuedAnswers.push(isConfirmed),
  };
}
