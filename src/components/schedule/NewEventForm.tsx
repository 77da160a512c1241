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

function getDefaultRepeatUntil(date: LocalDate): LocalDate {
  return addLocalDays(date, DEFAULT_REPEAT_WEEKS * DAYS_PER_WEEK - 1);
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
    repeatUntil: getDefaultRepeatUntil(initialDate),
  };
}

export function NewEventForm(props: NewEventFormProps): ReactElement {
  const store = usePlayerStore();
  const scrollRef = useRef<ScrollView>(null);
  const [getId] = useState(() => memoize((_key: string) => store.services.createId()));
  const { form, closeForm } = useEventForm(buildDefaultValues(props));

  /** The repeat fields follow the date only while they are hidden. */
  function updateRepeatDefaults(date: LocalDate): void {
    if (form.getValues('isWeekly') || !localDateSchema.safeParse(date).success) return;
    form.setValue('repeatDayIndexes', [getDayIndex(date)]);
    form.setValue('repeatUntil', getDefaultRepeatUntil(date));
  }

  async function saveEvents(values: EventFormValues): Promise<void> {
    await createEvents(store, values, getId);
    playSuccessHaptic();
    showToast('Added to your schedule');
    closeForm(values.date);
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
