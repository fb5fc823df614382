import { profileFieldsSchema, tagRule, type CalendarDate } from '@vault/domain';

export function createProfileFormSchema(today: CalendarDate) {
  return profileFieldsSchema
    .pick({
      displayName: true,
      headline: true,
      gender: true,
      contactEmail: true,
      contactPhone: true,
    })
    .extend({
      birthDate: profileFieldsSchema.shape.birthDate.refine(
        (birthDate) => birthDate === null || birthDate <= today,
        tagRule('dateInFuture'),
      ),
    });
}

export type ProfileFieldName = keyof ReturnType<typeof createProfileFormSchema>['shape'];
