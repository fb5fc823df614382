import type { RecognizedPage } from '@vault/domain';
import type { TextRecognizer } from '../../src/platform/text-recognizer';
import { createDeferred } from './deferred';

export interface FakeTextRecognizer extends TextRecognizer {
  /** One result per later call; an `Error` rejects it. Calls after the last find no lines. */
  setNextPages: (results: (RecognizedPage | Error)[]) => void;
  /** Delays all results until the returned function is called. */
  holdResults: () => () => void;
}

export function createFakeTextRecognizer(): FakeTextRecognizer {
  let nextResults: (RecognizedPage | Error)[] = [];
  let release = Promise.resolve();
  return {
    async recognizeText({ width, height }) {
      const result = nextResults.shift() ?? { width, height, lines: [] };
      await release;
      if (result instanceof Error) throw result;
      return result;
    },
    setNextPages(results) {
      nextResults = [...results];
    },
    holdResults() {
      const { promise, resolve } = createDeferred();
      release = promise;
      return resolve;
    },
  };
}
