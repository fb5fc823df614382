import { setImmediate as waitForNextTask } from 'node:timers/promises';
import { waitUntilActive } from './wait-until-active';

it.each([
  ['active', [], true],
  ['background', [], false],
  ['background', ['background'], false],
  ['background', ['background', 'active'], true],
])(
  'in state %s and after the changes %j, has resolved: %s',
  async (currentState, changes, expected) => {
    const listeners = new Set<(state: string) => void>();
    let hasResolved = false;

    void waitUntilActive({
      currentState,
      addEventListener(_type, listener) {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      },
    }).then(() => (hasResolved = true));
    for (const state of changes) listeners.forEach((listener) => listener(state));
    await waitForNextTask();

    expect(hasResolved).toBe(expected);
  },
);
