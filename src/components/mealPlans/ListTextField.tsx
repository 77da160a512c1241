import { type MealPlanFormValues, type MealPlanSetup, parseListText } from '@hoopfed/core';
import { differenceBy, intersectionBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';

import { Card, MultiChoiceChips, TextField } from '@/components/ui';

interface ListTextFieldProps {
  control: Control<MealPlanFormValues, unknown, MealPlanSetup>;
  name: 'stores' | 'likes';
  label: string;
  hint: string;
  suggestions: string[];
}

function normalizeEntry(entry: string): string {
  return entry.toLowerCase();
}

/** A comma-separated text field. Its chips add and remove entries of the same text. */
export function ListTextField({ control, name, label, hint, suggestions }: ListTextFieldProps): ReactElement {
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
