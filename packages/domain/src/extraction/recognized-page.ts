import { z } from 'zod';

const frameSchema = z.object({
  left: z.number(),
  top: z.number(),
  width: z.number(),
  height: z.number(),
});

const recognizedTextSchema = z.object({ text: z.string(), frame: frameSchema });

const recognizedLineSchema = recognizedTextSchema.extend({
  /** In reading order. They show the page's rotation and its columns, and make redaction exact. */
  words: z.array(recognizedTextSchema).optional(),
});

/** Frames are in pixels of the page image, from its top-left corner. */
export const recognizedPageSchema = z.object({
  width: z.number(),
  height: z.number(),
  lines: z.array(recognizedLineSchema),
});

export type Frame = z.infer<typeof frameSchema>;
export type RecognizedLine = z.infer<typeof recognizedLineSchema>;
export type RecognizedPage = z.infer<typeof recognizedPageSchema>;
