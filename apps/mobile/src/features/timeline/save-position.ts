import { getChangedFields, type Position, type PositionInput } from '@vault/domain';
import { v4 as generateUuid } from 'uuid';
import type { AccountServices } from '../../store/local-store';
import { saveMutation } from '../../store/record-edits';
import { selectPosition } from '../../store/selectors';

/** `original` is the position as the form first showed it, so untouched fields are not sent. */
export function savePosition(
  services: AccountServices,
  original: Position | undefined,
  input: PositionInput,
): Promise<void> {
  // When another phone deleted the position while the form was open, saving creates it again.
  if (!original || !selectPosition(services.store.getState(), original.id)) {
    return saveMutation(services, {
      type: 'createPosition',
      recordId: original?.id ?? generateUuid(),
      body: input,
    });
  }
  return saveMutation(services, {
    type: 'updatePosition',
    recordId: original.id,
    body: getChangedFields(original, input),
  });
}
