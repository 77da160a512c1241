import type { ReactElement, Ref } from 'react';
import { type Control, Controller, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';

import { createStyleHook, FONTS, useColors } from '@/theme';

import { Field, type FieldProps, useInputStyle } from './Field';

type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'style'> & {
    /** Marks the input as invalid when its message appears elsewhere. */
    hasError?: boolean;
    ref?: Ref<TextInput>;
  };

export function TextField({
  label,
  error,
  hasError = Boolean(error),
  hint,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const inputStyle = [useInputStyle(hasError), useStyles().text];
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        cursorColor={colors.brandFill}
        maxFontSizeMultiplier={2}
        {...inputProps}
        style={inputStyle}
      />
    </Field>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<TextFieldProps, 'error' | 'ref'> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A `TextField` bound to a string field of a react-hook-form form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...props}
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
        />
      )}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  text: { fontFamily: FONTS.regular, fontSize: 16, color: colors.ink },
}));
