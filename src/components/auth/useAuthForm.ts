import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, type Path, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { formatError } from '@/format';
import { ApiError } from '@/services/api';

export interface FormSubmission {
  submitForm(): Promise<void>;
  isSubmitting: boolean;
  /** The message of a failure that belongs to no field. */
  errorMessage: string | undefined;
}

/** Shows a rejection of `onSubmit` on the field that the server names, or else as `errorMessage`. */
export function useAuthForm<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  defaultValues: DefaultValues<Values>,
  onSubmit: (values: Values) => Promise<void>,
): FormSubmission & Pick<UseFormReturn<Values>, 'control' | 'getValues' | 'resetField' | 'setFocus'> {
  const { control, formState, getValues, handleSubmit, resetField, setError, setFocus } = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues,
  });

  function showError(error: unknown): void {
    const fieldErrors = error instanceof ApiError ? error.fieldErrors : {};
    const fieldName = Object.keys(fieldErrors).find((name) => name in getValues());
    if (fieldName) setError(fieldName as Path<Values>, { message: fieldErrors[fieldName] });
    else setError('root', { message: formatError(error) });
  }

  return {
    control,
    getValues,
    resetField,
    setFocus,
    isSubmitting: formState.isSubmitting,
    errorMessage: formState.errors.root?.message,
    async submitForm() {
      if (!formState.isSubmitting) await handleSubmit((values) => onSubmit(values).catch(showError))();
    },
  };
}
