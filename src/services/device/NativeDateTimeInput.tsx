import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format, parse, parseISO } from 'date-fns';
import { type ReactElement, useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { Button, Icon, Sheet, Text, Touchable, useInputStyle } from '@/components/ui';

import type { DateTimeInputProps } from '../dateTimeInput';

const MODES = {
  date: { valueFormat: 'yyyy-MM-dd', displayFormat: 'MMM d, yyyy', placeholder: 'Pick a date', icon: 'calendar' },
  time: { valueFormat: 'HH:mm', displayFormat: 'h:mm a', placeholder: 'Pick a time', icon: 'clock-outline' },
} as const;

function parseOptionalDate(date: string | undefined): Date | undefined {
  return date ? parseISO(date) : undefined;
}

/** Opens the system dialog on Android and a sheet with the wheel picker on iOS. */
export function NativeDateTimeInput(props: DateTimeInputProps): ReactElement {
  const { label, mode, value, onChange, hasError } = props;
  const { valueFormat, displayFormat, placeholder, icon } = MODES[mode];
  const inputStyle = useInputStyle(hasError);
  const [draftDate, setDraftDate] = useState<Date | null>(null);
  const selectedDate = value ? parse(value, valueFormat, new Date()) : null;
  const displayText = selectedDate ? format(selectedDate, displayFormat) : placeholder;
  const bounds = {
    minimumDate: parseOptionalDate(props.minimumDate),
    maximumDate: parseOptionalDate(props.maximumDate),
  };

  function commitDate(date: Date): void {
    setDraftDate(null);
    onChange(format(date, valueFormat));
  }

  function openPicker(): void {
    Keyboard.dismiss();
    const startDate = selectedDate ?? parseOptionalDate(props.initialDate) ?? new Date();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...bounds,
        mode,
        value: startDate,
        onValueChange: (_event, date) => commitDate(date),
      });
    } else {
      setDraftDate(startDate);
    }
  }

  return (
    <>
      <Touchable aria-label={`${label}, ${displayText}`} onPress={openPicker} style={[inputStyle, styles.input]}>
        <Text color={selectedDate ? 'ink' : 'muted'} style={styles.value}>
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
            {...bounds}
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
