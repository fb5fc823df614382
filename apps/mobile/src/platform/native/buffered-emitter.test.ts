import { createBufferedEmitter } from './buffered-emitter';

it('delivers buffered events in order to the next listener', () => {
  const emitter = createBufferedEmitter<string>();
  const events: string[] = [];
  emitter.emitEvent('first');
  emitter.emitEvent('second');

  emitter.addListener((event) => events.push(event));

  expect(events).toEqual(['first', 'second']);
});

it('does not repeat a delivered event for a later listener', () => {
  const emitter = createBufferedEmitter<string>();
  const laterListener = jest.fn();
  emitter.emitEvent('buffered');
  emitter.addListener(jest.fn());
  emitter.emitEvent('immediate');

  emitter.addListener(laterListener);

  expect(laterListener).not.toHaveBeenCalled();
});

it('buffers again after the last listener unsubscribes', () => {
  const emitter = createBufferedEmitter<string>();
  const unsubscribe = emitter.addListener(jest.fn());
  unsubscribe();

  emitter.emitEvent('late');

  expect(emitter.getBufferedEvents()).toEqual(['late']);
});
