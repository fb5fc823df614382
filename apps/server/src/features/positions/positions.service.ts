import { positionInputSchema, type PositionInput, type PositionPatch } from '@vault/domain';
import { createNotFoundError } from '../../http/api-error';
import { parseInput } from '../../http/validation';
import type { MutationContext } from '../sync/mutation';
import { findPosition, upsertPosition } from './positions.repository';

export function savePosition(
  { transaction, user, now }: MutationContext,
  id: string,
  input: PositionInput,
): Promise<void> {
  return upsertPosition(transaction, { id, userId: user.id, ...input, updatedAt: now });
}

export async function patchPosition(
  context: MutationContext,
  id: string,
  patch: PositionPatch,
): Promise<void> {
  const position = await findPosition(context.transaction, context.user.id, id);
  if (!position) throw createNotFoundError('position', id);
  await savePosition(context, id, parseInput(positionInputSchema, { ...position, ...patch }));
}
