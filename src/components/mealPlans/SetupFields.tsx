import {
  COOK_EFFORT_DESCRIPTIONS,
  COOK_EFFORT_LABELS,
  COOK_EFFORTS,
  type CookEffort,
  CURRENCIES,
  type Currency,
  CURRENCY_SYMBOLS,
  DIETARY_NEED_LABELS,
  DIETARY_NEEDS,
  type DietaryNeed,
  LIMITS,
  type MealPlanFormValues,
  type MealPlanSetup,
  parseListText,
} from '@hoopfed/core';
import { difference, differenceBy, intersectionBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';

import { OptionCards } from '@/components/profile/OptionCards';
import {
  Card,
  FormTextField,
  GroupLabel,
  type IconName,
  MultiChoiceChips,
  requestConfirmation,
  SingleChoiceChips,
  Text,
  TextField,
} from '@/components/ui';
import { useProfile } from '@/store/hooks';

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

interface ListTextFieldProps extends SetupFieldsProps {
  name: 'stores' | 'likes';
  label: string;
  hint: string;
  suggestions: string[];
}

function normalizeEntry(entry: string): string {
  return entry.toLowerCase();
}

/** A comma-separated text field. Its chips add and remove entries of the same text. */
function ListTextField({ control, name, label, hint, suggestions }: ListTextFieldProps): ReactElement {
  const {
    field: { ref: inputRef, value: text, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const entries = parseListText(text);

  function selectSuggestions(selectedSuggestions: string[]): void {
    onChange([...differenceBy(entries, suggestions, normalizeEntry), ...selectedSuggestions].join(', '));
  }

  return (
    <Card>
      <TextField
        ref={inputRef}
        label={label}
        hint={hint}
        placeholder="Type your own or pick below"
        returnKeyType="done"
        value={text}
        onChangeText={onChange}
        onBlur={onBlur}
        error={fieldState.error?.message}
      />
      <MultiChoiceChips
        label="Suggestions"
        options={suggestions}
        getTitle={(suggestion) => suggestion}
        value={intersectionBy(suggestions, entries, normalizeEntry)}
        onChange={selectSuggestions}
      />
    </Card>
  );
}

/** Asks for confirmation before it deselects a need that the profile holds. */
function DietaryNeedsField({ control }: SetupFieldsProps): ReactElement {
  const { dietaryNeeds: profileNeeds } = useProfile();
  const { field } = useController({ control, name: 'dietary' });

  async function selectNeeds(needs: DietaryNeed[]): Promise<void> {
    const removedProfileNeed = difference(field.value, needs).find((need) => profileNeeds.includes(need));
    const isConfirmed =
      removedProfileNeed === undefined ||
      (await requestConfirmation({
        title: `Turn off “${DIETARY_NEED_LABELS[removedProfileNeed]}”?`,
        message: 'Building this week also takes it off your profile. Your meals and tips will stop following it.',
        confirmTitle: 'Turn it off',
        cancelTitle: 'Keep it',
        isDestructive: true,
      }));
    if (isConfirmed) field.onChange(needs);
  }

  return (
    <Card>
      <MultiChoiceChips
        label="Dietary needs"
        options={DIETARY_NEEDS}
        getTitle={(need) => DIETARY_NEED_LABELS[need]}
        value={field.value}
        onChange={selectNeeds}
      />
      <Text variant="caption" color="muted">
        These always come before your favorites, and they’re saved to your profile. Brands differ, so still check
        labels.
      </Text>
    </Card>
  );
}
