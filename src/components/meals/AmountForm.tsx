import { zodResolver } from '@hookform/resolvers/zod';
import type { MealItem, Portion } from '@hoopfed/core';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Chip, FormTextField } from '@/components/ui';
import { useProfile } from '@/store/hooks';
import { SPACING } from '@/theme';

import { amountFormSchema, formatAmountInput, listAmountUnits, WEIGHT_PORTIONS } from './amountUnits';
import { useFoodCatalog } from '../foods/useFoodCatalog';

interface AmountFormProps {
  item: MealItem;
  onFocus(): void;
  onSubmit(grams: number): void;
}

export function AmountForm({ item, onFocus, onSubmit }: AmountFormProps): ReactElement {
  const defaultPortion = WEIGHT_PORTIONS[useProfile().units];
  const portions = listAmountUnits(useFoodCatalog()?.findFood(item.foodId)?.portions ?? [item.portion]);
  const { control, handleSubmit, setValue, resetField, formState } = useForm({
    resolver: zodResolver(amountFormSchema),
    defaultValues: { amountText: formatAmountInput(item.grams, defaultPortion), portion: defaultPortion },
  });
  const selectedPortion = useWatch({ control, name: 'portion' });
  const hasTypedAmount = Boolean(formState.dirtyFields.amountText);
  // The prefilled text is rounded, so an untouched form submits the exact stored grams.
  const submitAmount = handleSubmit(({ grams }) => onSubmit(hasTypedAmount ? grams : item.grams));

  /** Converts the prefilled amount. A typed amount keeps its number, because the unit is often chosen second. */
  function selectPortion(portion: Portion): void {
    setValue('portion', portion);
    if (!hasTypedAmount) resetField('amountText', { defaultValue: formatAmountInput(item.grams, portion) });
  }

  return (
    <Card>
      <FormTextField
        control={control}
        name="amountText"
        label={`Amount in ${selectedPortion.unitPlural}`}
        inputMode="decimal"
        returnKeyType="done"
        maxLength={7}
        selectTextOnFocus
        onFocus={onFocus}
        onSubmitEditing={() => submitAmount()}
      />
      <View role="radiogroup" aria-label="Unit" style={styles.units}>
        {portions.map((portion) => (
          <Chip
            key={portion.unit}
            role="radio"
            title={portion.unitPlural}
            isSelected={portion.unit === selectedPortion.unit}
            onPress={() => selectPortion(portion)}
          />
        ))}
      </View>
      {hasTypedAmount && <Button title="Save amount" onPress={submitAmount} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  units: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
});
