import { z } from 'zod';
import {
  allowBlank,
  calendarMonthSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
} from '../validation/fields';
import { tagRule } from '../validation/rules';

export const POSITION_TYPES = ['job', 'training', 'education', 'other'] as const;

export const positionSchema = z.object({
  id: z.string(),
  type: z.enum(POSITION_TYPES),
  title: z.string(),
  organisation: z.string().nullable(),
  startMonth: z.string(),
  /** `null` for a current position. */
  endMonth: z.string().nullable(),
  note: z.string().nullable(),
  updatedAt: z.string(),
});

const fieldSchemas = {
  type: z.enum(POSITION_TYPES),
  title: createRequiredTextSchema(120),
  organisation: createOptionalTextSchema(120),
  startMonth: calendarMonthSchema,
  endMonth: allowBlank(calendarMonthSchema),
  note: createOptionalTextSchema(2000),
};

/** Validates a new position, and an existing one after a patch is merged into it. */
export const positionInputSchema = z
  .object({
    ...fieldSchemas,
    organisation: fieldSchemas.organisation.default(null),
    endMonth: fieldSchemas.endMonth.default(null),
    note: fieldSchemas.note.default(null),
  })
  .refine(
    ({ startMonth, endMonth }) => endMonth === null || startMonth <= endMonth,
    tagRule('endBeforeStart', ['endMonth']),
  );

export const positionPatchSchema = z.object(fieldSchemas).partial();

export type PositionType = (typeof POSITION_TYPES)[number];
export type Position = z.infer<typeof positionSchema>;
export type PositionInput = z.infer<typeof positionInputSchema>;
export type PositionPatch = z.infer<typeof positionPatchSchema>;
