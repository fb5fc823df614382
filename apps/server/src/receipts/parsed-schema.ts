import { z } from 'zod';

/** Returns a string schema that reports `message` when `parseText` throws. */
export function createParsedSchema<Value>(parseText: (text: string) => Value, message: string) {
  return z.string().transform((text, context) => {
    try {
      return parseText(text);
    } catch {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    }
  });
}
