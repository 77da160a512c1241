import { zodResolver } from '@hookform/resolvers/zod';
import { getInstant, getLocalDate, getLocalTime, type Instant, localDateSchema, type Meal } from '@hoopfed/core';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button, Card, DateTimeField, Sheet, Text } from '@/components/ui';
import { useServices } from '@/services/services';

interface TimeEatenSheetProps {
  meal: Meal;
  onSubmit(takenAt: Instant): void;
  onClose(): void;
}

export function TimeEatenSheet({ meal, onSubmit, onClose }: TimeEatenSheetProps): ReactElement {
  const { clock } = useServices();
  const formSchema = z
    .object({ date: localDateSchema, time: z.iso.time('Pick a time.') })
    .transform(({ date, time }) => ({ takenAt: getInstant(date, time, meal.timeZone) }))
    .refine(({ takenAt }) => takenAt <= clock.getNow().toISOString(), {
      path: ['time'],
      error: 'That’s still ahead. Pick the time you ate.',
    });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { date: meal.localDate, time: getLocalTime(meal.takenAt, meal.timeZone) },
  });
  const date = useController({ control, name: 'date' });
  const time = useController({ control, name: 'time' });

  const saveTime = handleSubmit(({ takenAt }) => {
    onSubmit(takenAt);
    onClose();
  });

  return (
    <Sheet title="When did you eat?" onClose={onClose} footer={<Button title="Save time" onPress={saveTime} />}>
      <Card>
        <Text color="muted">The score changes with how close this was to a game or practice.</Text>
        <DateTimeField
          label="Day"
          mode="date"
          value={date.field.value}
          onChange={date.field.onChange}
          maximumDate={getLocalDate(clock.getNow(), meal.timeZone)}
          error={date.fieldState.error?.message}
        />
        <DateTimeField
          label="Time"
          mode="time"
          value={time.field.value}
          onChange={time.field.onChange}
          error={time.fieldState.error?.message}
        />
      </Card>
    </Sheet>
  );
}
