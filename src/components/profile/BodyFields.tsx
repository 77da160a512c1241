import { ADULT_AGE, type Units } from '@hoopfed/core';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, DateTimeField, Divider, FieldError, Row, TextField } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { SPACING } from '@/theme';

import {
  formatHeightText,
  formatWeightText,
  type HeightText,
  parseHeightText,
  parseWeightText,
} from './measurementText';
import { UnitsPicker } from './UnitsPicker';
import { useProfileField } from './useProfileField';

const HEIGHT_INPUTS: Record<Units, { name: keyof HeightText; label: string }[]> = {
  metric: [{ name: 'centimeters', label: 'Height (cm)' }],
  imperial: [
    { name: 'feet', label: 'Height (ft)' },
    { name: 'inches', label: 'Inches' },
  ],
};
const WEIGHT_LABELS: Record<Units, string> = { metric: 'Weight (kg)', imperial: 'Weight (lb)' };

/** The form holds metric values, which only typing changes. A change of units remounts the inputs with new text. */
export function BodyFields(): ReactElement {
  const today = useToday();
  const birthDate = useProfileField('birthDate');
  const units = useProfileField('units');
  const initialBirthYear = Number(today.slice(0, 4)) - ADULT_AGE;
  return (
    <Card style={styles.card}>
      <DateTimeField
        {...birthDate}
        label="Birth date"
        mode="date"
        initialDate={`${initialBirthYear}-12-31`}
        maximumDate={today}
      />
      <Divider />
      <UnitsPicker value={units.value} onChange={units.onChange} />
      <HeightField key={`height-${units.value}`} units={units.value} />
      <WeightField key={`weight-${units.value}`} units={units.value} />
    </Card>
  );
}

function HeightField({ units }: { units: Units }): ReactElement {
  const heightCm = useProfileField('heightCm');
  const [text, setText] = useState(() => formatHeightText(heightCm.value));

  function updateText(nextText: HeightText): void {
    setText(nextText);
    heightCm.onChange(parseHeightText(nextText, units));
  }

  return (
    <View style={styles.height}>
      <Row style={styles.heightInputs}>
        {HEIGHT_INPUTS[units].map(({ name, label }) => (
          <TextField
            key={name}
            label={label}
            keyboardType="number-pad"
            returnKeyType="done"
            value={text[name]}
            hasError={Boolean(heightCm.error)}
            onChangeText={(inputText) => updateText({ ...text, [name]: inputText })}
            style={styles.heightInput}
          />
        ))}
      </Row>
      <FieldError message={heightCm.error} />
    </View>
  );
}

function WeightField({ units }: { units: Units }): ReactElement {
  const weightKg = useProfileField('weightKg');
  const [text, setText] = useState(() => formatWeightText(weightKg.value, units));

  function updateText(nextText: string): void {
    setText(nextText);
    weightKg.onChange(parseWeightText(nextText, units));
  }

  return (
    <TextField
      label={WEIGHT_LABELS[units]}
      keyboardType="decimal-pad"
      returnKeyType="done"
      value={text}
      onChangeText={updateText}
      error={weightKg.error}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gutter },
  height: { gap: 6 },
  heightInputs: { alignItems: 'flex-end' },
  heightInput: { flex: 1 },
});
