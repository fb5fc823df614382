import { z } from 'zod';

/** Returns a string schema that reports `message` when `parseText` throws. */
export function createParsedSchema<Value>(parseText: (text: string) => Value, message: string) {
  function parseOrNull(text: string): unknown {
    try {
      return parseText(text);
    } catch {
      return null;
    }
  }
  return z
    .string()
    .transform(parseOrNull)
    .pipe(z.custom<Value>((value) => value !== null, { error: message, abort: true }));
}
