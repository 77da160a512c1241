import {
  getBirthDateError,
  type LocalDate,
  localDateSchema,
  type Profile,
  profileInputSchema,
  type ProfileUpdate,
} from '@hoopfed/core';
import { isEqual, pickBy } from 'es-toolkit';
import { z } from 'zod';

const baseFormSchema = profileInputSchema
  .omit({ timeZone: true, remindersEnabled: true })
  .extend({ disclaimerAccepted: z.boolean().pipe(profileInputSchema.shape.disclaimerAccepted) });

/** `heightCm` and `weightKg` are NaN while their text is empty or not a number. */
export type ProfileFormValues = z.input<typeof baseFormSchema>;

/** Pass `storedBirthDate` when editing a profile. */
export function buildProfileFormSchema(today: LocalDate, storedBirthDate?: LocalDate): typeof baseFormSchema {
  return baseFormSchema.extend({
    birthDate: localDateSchema.superRefine((birthDate, context) => {
      const message = getBirthDateError(birthDate, today, storedBirthDate);
      if (message) context.addIssue({ code: 'custom', message });
    }),
  });
}

export function buildProfileFormValues(profile: Profile): ProfileFormValues {
  return baseFormSchema.parse({ ...profile, disclaimerAccepted: true });
}

/** Leaves out unchanged fields, so that saving does not overwrite another phone's edit of them. */
export function selectChangedFields(initialValues: ProfileFormValues, values: ProfileFormValues): ProfileUpdate {
  return pickBy(values, (value, fieldName) => !isEqual(value, initialValues[fieldName]));
}
