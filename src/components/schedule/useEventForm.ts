import { zodResolver } from '@hookform/resolvers/zod';
import { eventFormSchema, type EventFormValues, type LocalDate } from '@hoopfed/core';
import { router } from 'expo-router';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useDiscardGuard } from '@/hooks/useDiscardGuard';

interface EventForm {
  form: UseFormReturn<EventFormValues>;
  /** Leaves without the discard confirmation and shows the week of `date`. Repeated calls have no further effect. */
  closeForm(date: LocalDate): void;
}

export function useEventForm(defaultValues: EventFormValues): EventForm {
  const form = useForm({ resolver: zodResolver(eventFormSchema), defaultValues });
  const disableDiscardGuard = useDiscardGuard(form.formState.isDirty);

  function closeForm(date: LocalDate): void {
    disableDiscardGuard();
    router.dismissTo({ pathname: '/schedule', params: { date } });
  }

  return { form, closeForm };
}
