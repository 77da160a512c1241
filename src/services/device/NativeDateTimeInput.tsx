import { getInstant, getLocalDate, getLocalTime, type LocalDate } from '@hoopfed/core';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { Button, Icon, Sheet, Text, Touchable, useInputStyle } from '@/components/ui';
import { formatDate, formatTime } from '@/format';

import type { DateTimeInputProps } from '../dateTimeInput';
import { useServices } from '../services';

const MODES = {
  date: { placeholder: 'Pick a date', icon: 'calendar', getValue: getLocalDate },
  time: { placeholder: 'Pick a time', icon: 'clock-outline', getValue: getLocalTime },
} as const;
/** Given only a `maximumDate`, Android's dialog refuses dates before 1970. */
const MINIMUM_DATE = '1900-01-01';

/**
 * Opens the system dialog on Android and a sheet with the wheel picker on iOS. Conversions name the time zone,
 * because after travel the picker uses the new zone while Hermes's `Date` keeps the one that it had at launch.
 */
export function NativeDateTimeInput(props: DateTimeInputProps): ReactElement {
  const { label, mode, value, onChange, initialDate, maximumDate, hasError } = props;
  const { placeholder, icon, getValue } = MODES[mode];
  const { clock } = useServices();
  const inputStyle = useInputStyle(hasError);
  const [draftDate, setDraftDate] = useState<Date | null>(null);
  const displayText = value ? formatValue() : placeholder;

  function buildDate(date: LocalDate, time = '12:00'): Date {
    return new Date(getInstant(date, time, clock.getTimeZone()));
  }

  function getStartDate(): Date {
    if (!value) return initialDate ? buildDate(initialDate) : clock.getNow();
    return mode === 'date' ? buildDate(value) : buildDate(getLocalDate(clock.getNow(), clock.getTimeZone()), value);
  }

  function getBounds(): { minimumDate: Date; maximumDate?: Date } | undefined {
    if (mode === 'time') return undefined;
    return { minimumDate: buildDate(MINIMUM_DATE), maximumDate: maximumDate ? buildDate(maximumDate) : undefined };
  }

  function formatValue(): string {
    return mode === 'date'
      ? formatDate(value, 'MMM d, yyyy')
      : formatTime(getStartDate().toISOString(), clock.getTimeZone());
  }

  function commitDate(date: Date): void {
    setDraftDate(null);
    onChange(getValue(date, clock.getTimeZone()));
  }

  function openPicker(): void {
    Keyboard.dismiss();
    const startDate = getStartDate();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...getBounds(),
        mode,
        value: startDate,
        startOnYearSelection: !value,
        onValueChange: (_event, date) => commitDate(date),
      });
    } else {
      setDraftDate(startDate);
    }
  }

  return (
    <>
      <Touchable aria-label={`${label}, ${displayText}`} onPress={openPicker} style={[inputStyle, styles.input]}>
        <Text color={value ? 'ink' : 'muted'} style={styles.value}>
          {displayText}
        </Text>
        <Icon name={icon} color="muted" size={20} />
      </Touchable>
      {draftDate && (
        <Sheet
          title={label}
          onClose={() => setDraftDate(null)}
          footer={<Button title="Done" onPress={() => commitDate(draftDate)} />}
        >
          <DateTimePicker
            {...getBounds()}
            mode={mode}
            display="spinner"
            value={draftDate}
            onValueChange={(_event, date) => setDraftDate(date)}
            style={styles.picker}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1 },
  picker: { alignSelf: 'center' },
});
