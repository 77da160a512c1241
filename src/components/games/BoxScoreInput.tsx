import { BOX_SCORE_FIELDS, type BoxScoreField, type GameFormValues, LIMITS } from '@hoopfed/core';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { TextInput } from 'react-native';

import { useInputStyle } from '@/components/ui';
import { createStyleHook, FONTS, useColors } from '@/theme';

const FIELD_LABELS: Record<BoxScoreField, string> = {
  minutes: 'Minutes',
  pts: 'Points',
  reb: 'Rebounds',
  ast: 'Assists',
  fgm: 'Field goals made',
  fga: 'Field goals attempted',
  tpm: 'Threes made',
  tpa: 'Threes attempted',
  ftm: 'Free throws made',
  fta: 'Free throws attempted',
};
const MAX_DIGIT_COUNT = String(LIMITS.boxScoreValue).length;

/** A number field whose Next key moves to the following one. On iOS, React Native adds that key above the number pad. */
export function BoxScoreInput({ name, hasError }: { name: BoxScoreField; hasError: boolean }): ReactElement {
  const colors = useColors();
  const inputStyle = [useInputStyle(hasError), useStyles().input];
  const { setFocus, trigger, getFieldState } = useFormContext<GameFormValues>();
  const { ref, value, onChange, onBlur } = useController<GameFormValues>({ name }).field;
  const nextName = BOX_SCORE_FIELDS.at(BOX_SCORE_FIELDS.indexOf(name) + 1);

  function changeValue(text: string): void {
    onChange(text);
    // A shot limit involves two fields, so this change can resolve another field's error.
    const invalidNames = BOX_SCORE_FIELDS.filter((fieldName) => getFieldState(fieldName).invalid);
    if (invalidNames.length > 0) void trigger(invalidNames);
  }

  return (
    <TextInput
      ref={ref}
      aria-label={FIELD_LABELS[name]}
      value={value}
      onChangeText={changeValue}
      onBlur={onBlur}
      onSubmitEditing={() => nextName && setFocus(nextName)}
      returnKeyType={nextName ? 'next' : 'done'}
      submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
      inputMode="numeric"
      maxLength={MAX_DIGIT_COUNT}
      selectTextOnFocus
      placeholder="0"
      placeholderTextColor={colors.muted}
      cursorColor={colors.brandFill}
      maxFontSizeMultiplier={1.3}
      style={inputStyle}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  input: {
    width: '100%',
    paddingHorizontal: 0,
    paddingVertical: 0,
    fontFamily: FONTS.display,
    fontSize: 26,
    textAlign: 'center',
    color: colors.ink,
  },
}));
