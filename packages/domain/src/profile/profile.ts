import { z } from 'zod';
import { entitlementSchema } from '../plans/tiers';
import {
  allowBlank,
  calendarDateSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  emailSchema,
  timeZoneSchema,
} from '../validation/fields';
import { LOCALES } from './locale';

export const profileSchema = z.object({
  id: z.string(),
  email: z.string(),
  hasPassword: z.boolean(),
  displayName: z.string().nullable(),
  birthDate: z.string().nullable(),
  gender: z.string().nullable(),
  headline: z.string().nullable(),
  contactEmail: z.string().nullable(),
  contactPhone: z.string().nullable(),
  hideAgeByDefault: z.boolean(),
  hideGenderByDefault: z.boolean(),
  sendReminderEmails: z.boolean(),
  locale: z.enum(LOCALES),
  timeZone: z.string(),
  ...entitlementSchema.shape,
  createdAt: z.string(),
});

export const profileFieldsSchema = z.object({
  displayName: createRequiredTextSchema(120),
  birthDate: allowBlank(calendarDateSchema),
  gender: createOptionalTextSchema(40),
  headline: createOptionalTextSchema(160),
  contactEmail: allowBlank(emailSchema),
  contactPhone: createOptionalTextSchema(40),
  hideAgeByDefault: z.boolean(),
  hideGenderByDefault: z.boolean(),
  sendReminderEmails: z.boolean(),
  locale: z.enum(LOCALES),
  timeZone: timeZoneSchema,
});

export const profilePatchSchema = profileFieldsSchema.partial();

export type Profile = z.infer<typeof profileSchema>;
export type ProfileFields = z.infer<typeof profileFieldsSchema>;
export type ProfilePatch = z.infer<typeof profilePatchSchema>;
