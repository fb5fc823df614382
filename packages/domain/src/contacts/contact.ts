import { z } from 'zod';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  emailSchema,
} from '../validation/fields';

export const contactSchema = z.object({
  id: z.string(),
  linkId: z.string(),
  company: z.string(),
  name: z.string(),
  email: z.string(),
  note: z.string().nullable(),
  at: z.string(),
});

export const contactInputSchema = z.object({
  company: createRequiredTextSchema(120),
  name: createRequiredTextSchema(120),
  email: emailSchema,
  note: createOptionalTextSchema(1000).default(null),
});

export type Contact = z.infer<typeof contactSchema>;
export type ContactInput = z.infer<typeof contactInputSchema>;
