import { type FieldPathValue, useController, useFormContext } from 'react-hook-form';

import type { ProfileFormValues } from './profileForm';

interface ProfileField<Value> {
  value: Value;
  error: string | undefined;
  /** Also clears the field's error. */
  onChange(value: Value): void;
}

/** Binds one field of the profile form that the nearest `FormProvider` holds. */
export function useProfileField<Name extends keyof ProfileFormValues>(
  name: Name,
): ProfileField<FieldPathValue<ProfileFormValues, Name>> {
  const { control, clearErrors } = useFormContext<ProfileFormValues>();
  const { field, fieldState } = useController({ control, name });
  return {
    value: field.value,
    error: fieldState.error?.message,
    onChange(value) {
      clearErrors(name);
      field.onChange(value);
    },
  };
}
