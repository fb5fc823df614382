interface QueuedCall<Input, Output> {
  input: Input;
  resolve: (output: Output) => void;
  reject: (error: unknown) => void;
}

/**
 * Runs one batch per `key` at a time. Calls that arrive during a batch share the next one, so every
 * output comes from work that started after its call. `runBatch` returns one output per input.
 */
export function createBatcher<Key, Input, Output>(
  runBatch: (key: Key, inputs: Input[]) => Promise<Output[]>,
): (key: Key, input: Input) => Promise<Output> {
  const queuesByKey = new Map<string, QueuedCall<Input, Output>[]>();

  async function drainQueue(key: Key, queue: QueuedCall<Input, Output>[]): Promise<void> {
    queuesByKey.set(JSON.stringify(key), queue);
    while (queue.length > 0) {
      const calls = queue.splice(0);
      try {
        const inputs = calls.map(({ input }) => input);
        const outputs = await runBatch(key, inputs);
        outputs.forEach((output, index) => calls[index]?.resolve(output));
      } catch (error) {
        calls.forEach(({ reject }) => reject(error));
      }
    }
    queuesByKey.delete(JSON.stringify(key));
  }

  return (key, input) =>
    new Promise((resolve, reject) => {
      const call = { input, resolve, reject };
      const queue = queuesByKey.get(JSON.stringify(key));
      if (queue) queue.push(call);
      else void drainQueue(key, [call]);
    });
}
