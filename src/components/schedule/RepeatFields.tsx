import { eventFormSchema, type EventFormValues, listWeeklyDates } from '@hoopfed/core';
import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { DateTimeField, Field, ListGroup, SwitchRow, WeekdayChips } from '@/components/ui';
import { formatCount } from '@/format';
import { SPACING } from '@/theme';

function formatEventCount({ type, date, repeatDayIndexes, repeatUntil }: EventFormValues): string {
  const eventCount = sumBy(repeatDayIndexes, (dayIndex) => listWeeklyDates(dayIndex, date, repeatUntil).length);
  return `Adds ${formatCount(eventCount, type)} to your schedule.`;
}

export function RepeatFields({ control }: { control: Control<EventFormValues> }): ReactElement {
  const { field: weeklyField } = useController({ control, name: 'isWeekly' });
  const { field: daysField, fieldState: daysState } = useController({
    control,
    name: 'repeatDayIndexes',
    rules: { deps: 'repeatUntil' },
  });
  const { field: untilField, fieldState: untilState } = useController({ control, name: 'repeatUntil' });
  const validValues = eventFormSchema.safeParse(useWatch({ control })).data;
  return (
    <ListGroup>
      <SwitchRow title="Repeat weekly" value={weeklyField.value} onChange={weeklyField.onChange} />
      {weeklyField.value && (
        <View style={styles.fields}>
          <Field label="Every" error={daysState.error?.message}>
            <WeekdayChips label="Days" value={daysField.value} onChange={daysField.onChange} />
          </Field>
          <DateTimeField
            label="Until"
            mode="date"
            value={untilField.value}
            onChange={untilField.onChange}
            error={untilState.error?.message}
            hint={validValues && formatEventCount(validValues)}
          />
        </View>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  fields: { padding: SPACING.gutter, gap: SPACING.gutter },
});
