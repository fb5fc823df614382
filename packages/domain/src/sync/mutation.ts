import { z } from 'zod';
import { certTypeInputSchema } from '../documents/cert-type';
import { documentInputSchema, documentPatchSchema } from '../documents/document';
import { profilePatchSchema } from '../profile/profile';
import { positionInputSchema, positionPatchSchema } from '../timeline/position';

const baseSchema = z.object({ recordId: z.string() });

/** One edit in the phone's outbox. `body` is the body of its HTTP request. */
export const mutationSchema = z.discriminatedUnion('type', [
  baseSchema.extend({
    type: z.literal('updateProfile'),
    // Hermes cannot validate IANA names reliably, so only the server checks `timeZone`.
    body: profilePatchSchema.extend({ timeZone: z.string().optional() }),
  }),
  baseSchema.extend({ type: z.literal('createPosition'), body: positionInputSchema }),
  baseSchema.extend({ type: z.literal('updatePosition'), body: positionPatchSchema }),
  baseSchema.extend({ type: z.literal('deletePosition') }),
  baseSchema.extend({ type: z.literal('createDocument'), body: documentInputSchema }),
  baseSchema.extend({ type: z.literal('updateDocument'), body: documentPatchSchema }),
  baseSchema.extend({ type: z.literal('deleteDocument') }),
  baseSchema.extend({ type: z.literal('saveCertType'), body: certTypeInputSchema }),
  baseSchema.extend({ type: z.literal('deleteCertType') }),
]);

export type Mutation = z.infer<typeof mutationSchema>;

/** Returns the fields of `next` whose values differ from those of `previous`. */
export function getChangedFields<Fields extends object>(
  previous: Record<keyof Fields, unknown>,
  next: Fields,
): Partial<Fields> {
  const changedFields: Partial<Fields> = {};
  for (const name in next) {
    if (JSON.stringify(next[name]) !== JSON.stringify(previous[name])) {
      changedFields[name] = next[name];
    }
  }
  return changedFields;
}
