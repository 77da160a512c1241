import {
  COOK_EFFORT_DESCRIPTIONS,
  COOK_EFFORT_LABELS,
  COOK_EFFORTS,
  type CookEffort,
  CURRENCIES,
  type Currency,
  CURRENCY_SYMBOLS,
  LIMITS,
  type MealPlanFormValues,
  type MealPlanSetup,
} from '@hoopfed/core';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';

import { Card, FormTextField, GroupLabel, type IconName, OptionCards, SingleChoiceChips } from '@/components/ui';

import { DietaryNeedsField } from './DietaryNeedsField';
import { ListTextField } from './ListTextField';

const EFFORT_ICONS: Record<CookEffort, IconName> = {
  minimal: 'timer-outline',
  some: 'pot-steam',
  loves_cooking: 'chef-hat',
};
const EFFORT_OPTIONS = COOK_EFFORTS.map((effort) => ({
  value: effort,
  title: COOK_EFFORT_LABELS[effort],
  description: COOK_EFFORT_DESCRIPTIONS[effort],
  icon: EFFORT_ICONS[effort],
}));

const STORE_SUGGESTIONS: Record<Currency, string[]> = {
  USD: ['Aldi', 'Walmart', 'Kroger', 'Costco', 'Trader Joe’s', 'Safeway'],
  CAD: ['No Frills', 'Walmart', 'Costco', 'Loblaws', 'Sobeys', 'Metro'],
  GBP: ['Aldi', 'Lidl', 'Asda', 'Tesco', 'Sainsbury’s', 'Morrisons'],
  EUR: ['Aldi', 'Lidl', 'Carrefour', 'Rewe', 'Mercadona', 'Spar'],
  AUD: ['Aldi', 'Coles', 'Woolworths', 'IGA'],
};
const LIKE_SUGGESTIONS = ['Pasta', 'Rice', 'Chicken', 'Eggs', 'Salmon', 'Tacos', 'Tofu', 'Oats'];

interface SetupFieldsProps {
  control: Control<MealPlanFormValues, unknown, MealPlanSetup>;
}

export function SetupFields({ control }: SetupFieldsProps): ReactElement {
  const { field: currency } = useController({ control, name: 'currency' });
  const { field: cookEffort } = useController({ control, name: 'cookEffort' });
  return (
    <>
      <GroupLabel text="Budget" />
      <Card>
        <FormTextField
          control={control}
          name="budget"
          label={`Weekly budget (${CURRENCY_SYMBOLS[currency.value]})`}
          keyboardType="decimal-pad"
          returnKeyType="done"
        />
        <SingleChoiceChips
          label="Currency"
          options={CURRENCIES}
          getTitle={(code) => code}
          value={currency.value}
          onChange={currency.onChange}
        />
      </Card>

      <GroupLabel text="Where you shop" />
      <ListTextField
        control={control}
        name="stores"
        label="Supermarkets"
        hint={`Up to ${LIMITS.storeCount}, with commas between. They set your price estimates.`}
        suggestions={STORE_SUGGESTIONS[currency.value]}
      />

      <GroupLabel text="Cooking effort" />
      <OptionCards
        label="Cooking effort"
        options={EFFORT_OPTIONS}
        value={cookEffort.value}
        onChange={cookEffort.onChange}
      />

      <GroupLabel text="Your favorites" />
      <ListTextField
        control={control}
        name="likes"
        label="Foods you like"
        hint="Use commas. You’ll see these more often."
        suggestions={LIKE_SUGGESTIONS}
      />

      <GroupLabel text="Dietary needs" />
      <DietaryNeedsField control={control} />
    </>
  );
}
