import {
  calendarDateSchema,
  isAllowedLastDay,
  linkFieldsSchema,
  profileFieldsSchema,
  tagRule,
  type CalendarDate,
  type Link,
  type LinkFields,
} from '@vault/domain';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

/** `currentLastDay` is accepted even when it has passed, so that an expired link can be edited. */
export function createLastDaySchema(today: CalendarDate, currentLastDay?: CalendarDate) {
  return calendarDateSchema.refine(
    (lastDay) => lastDay === currentLastDay || isAllowedLastDay(lastDay, today),
    tagRule('expiryOutOfRange'),
  );
}

export function createLinkFormSchema(today: CalendarDate, editedLink: Link | undefined) {
  return linkFieldsSchema
    .omit({ expiresAt: true, fairName: true })
    .extend({
      displayName: profileFieldsSchema.shape.displayName,
      lastDay: createLastDaySchema(today, editedLink?.lastDay),
      hasPin: z.boolean(),
    })
    .refine(
      ({ hasPin, pin }) => !hasPin || pin !== null || editedLink?.hasPin === true,
      tagRule('invalidPin', ['pin']),
    );
}

export type LinkFormValues = z.infer<ReturnType<typeof createLinkFormSchema>>;
export type LinkForm = UseFormReturn<LinkFormValues, unknown, LinkFormValues>;

type LinkFormInput = Omit<LinkFields, 'pin'> & { pin: LinkFields['pin'] | undefined };

/** A fair link's label is the name of its fair. With `hasPin`, a blank `pin` keeps the old PIN. */
export function toLinkInput(values: LinkFormValues): LinkFormInput {
  const { displayName, lastDay, hasPin, pin, ...fields } = values;
  return {
    ...fields,
    expiresAt: lastDay,
    pin: hasPin ? (pin ?? undefined) : null,
    fairName: fields.isFair ? fields.label : null,
  };
}
