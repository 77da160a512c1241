import {
  addLocalDays,
  DAYS_PER_WEEK,
  type EventFormValues,
  getDayIndex,
  type LocalDate,
  localDateSchema,
} from '@hoopfed/core';
import { memoize } from 'es-toolkit';
import { type ReactElement, useRef, useState } from 'react';
import type { FieldErrors } from 'react-hook-form';
import type { ScrollView } from 'react-native';

import { Button, Screen, showErrorToast, showToast } from '@/components/ui';
import { playSuccessHaptic } from '@/haptics';
import { createEvents } from '@/store/actions/schedule';
import { usePlayerStore } from '@/store/hooks';

import { EventFields } from './EventFields';
import { RepeatFields } from './RepeatFields';
import { useEventForm } from './useEventForm';

const DEFAULT_TIMES = { game: '19:00', practice: '18:00' };
const DEFAULT_REPEAT_WEEKS = 12;

interface NewEventFormProps {
  initialDate: LocalDate;
  /** Presets weekly practices on these weekdays instead of a single game. */
  practiceDayIndexes?: number[];
}

function buildDefaultValues({ initialDate, practiceDayIndexes }: NewEventFormProps): EventFormValues {
  const type = practiceDayIndexes ? 'practice' : 'game';
  return {
    type,
    date: initialDate,
    time: DEFAULT_TIMES[type],
    opponent: '',
    title: '',
    location: '',
    isWeekly: practiceDayIndexes !== undefined,
    repeatDayIndexes: practiceDayIndexes ?? [getDayIndex(initialDate)],
    repeatUntil: addLocalDays(initialDate, DEFAULT_REPEAT_WEEKS * DAYS_PER_WEEK - 1),
  };
}

export function NewEventForm(props: NewEventFormProps): ReactElement {
  const store = usePlayerStore();
  const scrollRef = useRef<ScrollView>(null);
  const [getId] = useState(() => memoize((_key: string) => store.services.createId()));
  const { form, closeForm } = useEventForm(buildDefaultValues(props));

  /** The repeat fields follow the date until the player changes them. */
  function updateRepeatDefaults(date: LocalDate): void {
    if (!localDateSchema.safeParse(date).success) return;
    const defaultValues = buildDefaultValues({ ...props, initialDate: date });
    for (const name of ['repeatDayIndexes', 'repeatUntil'] as const) {
      if (!form.getFieldState(name).isDirty) form.resetField(name, { defaultValue: defaultValues[name] });
    }
  }

  async function saveEvents(values: EventFormValues): Promise<void> {
    const firstDate = await createEvents(store, values, getId);
    playSuccessHaptic();
    showToast('Added to your schedule.');
    closeForm(firstDate);
  }

  function scrollToRepeatError(errors: FieldErrors<EventFormValues>): void {
    if (errors.repeatDayIndexes || errors.repeatUntil) scrollRef.current?.scrollToEnd();
  }

  function submitForm(): void {
    form.handleSubmit(saveEvents, scrollToRepeatError)().catch(showErrorToast);
  }

  return (
    <Screen
      title="Add to schedule"
      scrollRef={scrollRef}
      footer={<Button title="Save" onPress={submitForm} isLoading={form.formState.isSubmitting} />}
    >
      <EventFields control={form.control} onDateChange={updateRepeatDefaults} />
      <RepeatFields control={form.control} />
    </Screen>
  );
}
