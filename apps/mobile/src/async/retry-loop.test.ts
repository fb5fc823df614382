import { createDeferred } from '../../test/fakes/deferred';
import { createRetryLoop, getRetryDelayMs } from './retry-loop';

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it.each([
  [1, 0, 500],
  [1, 1, 1000],
  [4, 1, 8000],
  [2000, 1, 300_000],
])(
  'after %i failures and with a random value of %i waits %i ms',
  (failureCount, random, expected) => {
    jest.spyOn(Math, 'random').mockReturnValue(random);

    expect(getRetryDelayMs(failureCount)).toBe(expected);
  },
);

it('retries until the task succeeds', async () => {
  const task = jest.fn().mockRejectedValueOnce(new Error()).mockRejectedValueOnce(new Error());

  createRetryLoop(task).requestRun();
  await jest.runAllTimersAsync();

  expect(task).toHaveBeenCalledTimes(3);
});

it('retries within 1 second when the run of restartBackoff fails after a long outage', async () => {
  const task = jest.fn(() => Promise.reject(new Error('failure')));
  const loop = createRetryLoop(task);
  loop.requestRun();
  await jest.advanceTimersByTimeAsync(3600_000);
  task.mockClear();

  loop.restartBackoff();
  await jest.advanceTimersByTimeAsync(1000);

  expect(task).toHaveBeenCalledTimes(2);
});

it('serves all calls during a run with one more run', async () => {
  const firstRun = createDeferred();
  const task = jest.fn(() => firstRun.promise);
  const loop = createRetryLoop(task);
  loop.requestRun();
  await jest.advanceTimersByTimeAsync(0);

  const laterRuns = [loop.runTask(), loop.runTask(), loop.runTask()];
  firstRun.resolve();
  await Promise.all(laterRuns);

  expect(task).toHaveBeenCalledTimes(2);
});

it('does not retry after stopLoop', async () => {
  const task = jest.fn(() => Promise.reject(new Error('failure')));
  const loop = createRetryLoop(task);
  await expect(loop.runTask()).rejects.toThrow('failure');

  loop.stopLoop();
  await jest.runAllTimersAsync();

  expect(task).toHaveBeenCalledTimes(1);
});
