import { z } from 'zod';

export const accessEventSchema = z.object({
  id: z.string(),
  linkId: z.string(),
  /** `null` for `open`, `pinFail` and the download of all documents as one PDF. */
  documentId: z.string().nullable(),
  action: z.enum(['open', 'view', 'download', 'pinFail']),
  at: z.string(),
  /** Tells the browsers of one link apart, counting from 1. */
  visitorNumber: z.number(),
  /** A fair contact's name and company, "Visitor n", or the link's recipient name or label. */
  viewerLabel: z.string(),
});

export type AccessEvent = z.infer<typeof accessEventSchema>;
export type AccessAction = AccessEvent['action'];
