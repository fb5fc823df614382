import { z } from 'zod';
import { contactSchema } from '../contacts/contact';
import { accessEventSchema } from '../links/access-event';

/** `cursor` is the previous page's `nextCursor`. Pages list the newest item first. */
export const pageQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,18}$/)
    .optional(),
});

export const accessEventPageSchema = z.object({
  items: z.array(accessEventSchema),
  nextCursor: z.string().nullable(),
});

export const contactPageSchema = z.object({
  items: z.array(contactSchema),
  nextCursor: z.string().nullable(),
  totalCount: z.number(),
});

export type AccessEventPage = z.infer<typeof accessEventPageSchema>;
export type ContactPage = z.infer<typeof contactPageSchema>;
