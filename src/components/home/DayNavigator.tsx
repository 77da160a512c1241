import { addLocalDays, type LocalDate, localDateSchema } from '@hoopfed/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, Row } from '@/components/ui';
import { useServices } from '@/services/services';

interface DayNavigatorProps {
  date: LocalDate;
  today: LocalDate;
  onSelect(date: LocalDate): void;
}

/** Previous and next day buttons around a date picker. */
export function DayNavigator({ date, today, onSelect }: DayNavigatorProps): ReactElement {
  const { DateTimeInput } = useServices();

  function selectValidDate(value: string): void {
    if (localDateSchema.safeParse(value).success) onSelect(value);
  }

  return (
    <Row>
      <IconButton
        icon="chevron-left"
        label="Previous day"
        background="card"
        onPress={() => onSelect(addLocalDays(date, -1))}
      />
      <View style={styles.input}>
        <DateTimeInput label="Go to date" mode="date" value={date} maximumDate={today} onChange={selectValidDate} />
      </View>
      <IconButton
        icon="chevron-right"
        label="Next day"
        background="card"
        onPress={() => onSelect(addLocalDays(date, 1))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1 },
});
