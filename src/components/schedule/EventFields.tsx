import {
  EVENT_TYPE_LABELS,
  type EventFormValues,
  type EventType,
  eventTypeSchema,
  type LocalDate,
} from '@hoopfed/core';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AdviceLine, Card, DateTimeField, FormTextField, SingleChoiceChips } from '@/components/ui';
import { formatCount } from '@/format';
import { useProfile } from '@/store/hooks';
import { SPACING } from '@/theme';

import { REMINDER_LEAD_HOURS } from './reminderPlan';

const NAME_FIELDS = {
  game: { name: 'opponent', label: 'Opponent', placeholder: 'Who are you playing?' },
  practice: { name: 'title', label: 'Title', placeholder: 'Practice' },
} as const;

interface EventFieldsProps {
  control: Control<EventFormValues>;
  onDateChange?(date: LocalDate): void;
}

export function EventFields({ control, onDateChange }: EventFieldsProps): ReactElement {
  const { remindersEnabled } = useProfile();
  const { field: typeField } = useController({ control, name: 'type' });
  const { field: dateField, fieldState: dateState } = useController({
    control,
    name: 'date',
    rules: { deps: 'repeatUntil' },
  });
  const { field: timeField, fieldState: timeState } = useController({ control, name: 'time' });
  const type = typeField.value;

  function changeDate(date: LocalDate): void {
    onDateChange?.(date);
    dateField.onChange(date);
  }

  return (
    <Card style={styles.card}>
      <SingleChoiceChips
        label="Type"
        options={eventTypeSchema.options}
        getTitle={(option: EventType) => EVENT_TYPE_LABELS[option]}
        value={type}
        onChange={typeField.onChange}
      />
      <FormTextField key={type} control={control} {...NAME_FIELDS[type]} autoCapitalize="words" returnKeyType="done" />
      <View style={styles.dateTimeRow}>
        <DateTimeField
          label="Date"
          mode="date"
          value={dateField.value}
          onChange={changeDate}
          error={dateState.error?.message}
          style={styles.dateTimeField}
        />
        <DateTimeField
          label="Time"
          mode="time"
          value={timeField.value}
          onChange={timeField.onChange}
          error={timeState.error?.message}
          style={styles.dateTimeField}
        />
      </View>
      <FormTextField
        control={control}
        name="location"
        label="Location"
        placeholder="Gym or court (optional)"
        autoCapitalize="words"
        returnKeyType="done"
      />
      {remindersEnabled && (
        <AdviceLine
          icon="bell-outline"
          text={`Reminder to eat ${formatCount(REMINDER_LEAD_HOURS[type], 'hour')} before`}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gutter },
  dateTimeRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gutter },
  dateTimeField: { flexGrow: 1, flexBasis: 150 },
});
