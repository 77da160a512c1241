import { CODE_LENGTH, LIMITS } from '@hoopfed/core';
import { type ReactElement, useState } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { TextInput, type TextInputProps, View } from 'react-native';

import { Field, FormTextField, IconButton, useInputStyle } from '@/components/ui';
import { createStyleHook, FONTS, TOUCH_TARGET_SIZE, useColors } from '@/theme';

const CODE_LABEL = `${CODE_LENGTH}-digit code`;

interface AuthFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

export function EmailField<Values extends FieldValues>(
  props: AuthFieldProps<Values> & Pick<TextInputProps, 'returnKeyType' | 'onSubmitEditing'>,
): ReactElement {
  return (
    <FormTextField
      {...props}
      label="Email"
      placeholder="you@example.com"
      keyboardType="email-address"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      submitBehavior="submit"
    />
  );
}

interface PasswordFieldProps<Values extends FieldValues> extends AuthFieldProps<Values> {
  label: string;
  /** Shows the length rule and lets a password manager suggest a password. */
  isNew?: boolean;
  onSubmitEditing(): void;
}

export function PasswordField<Values extends FieldValues>({
  control,
  name,
  label,
  isNew,
  onSubmitEditing,
}: PasswordFieldProps<Values>): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const inputStyle = useInputStyle(fieldState.invalid);
  const [isVisible, setIsVisible] = useState(false);
  const hint = isNew ? `At least ${LIMITS.passwordLength.min} characters.` : undefined;
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <View style={styles.passwordContainer}>
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onSubmitEditing={() => onSubmitEditing()}
          secureTextEntry={!isVisible}
          autoComplete={isNew ? 'new-password' : 'current-password'}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          cursorColor={colors.brandFill}
          maxFontSizeMultiplier={2}
          style={[inputStyle, styles.password]}
        />
        <View style={styles.visibilityToggle}>
          <IconButton
            icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
            label={isVisible ? 'Hide password' : 'Show password'}
            color="muted"
            onPress={() => setIsVisible(!isVisible)}
          />
        </View>
      </View>
    </Field>
  );
}

/** Has no `maxLength`, which would truncate a code that is pasted with spaces. */
export function CodeField<Values extends FieldValues>({
  control,
  name,
  onComplete,
}: AuthFieldProps<Values> & { onComplete(): void }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const inputStyle = useInputStyle(fieldState.invalid);
  return (
    <Field label={CODE_LABEL} error={fieldState.error?.message}>
      <TextInput
        ref={ref}
        aria-label={CODE_LABEL}
        value={value}
        onChangeText={(text) => {
          const code = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
          onChange(code);
          if (code.length === CODE_LENGTH && code !== value) onComplete();
        }}
        autoFocus
        keyboardType="number-pad"
        autoComplete="one-time-code"
        cursorColor={colors.brandFill}
        maxFontSizeMultiplier={1.4}
        style={[inputStyle, styles.code]}
      />
    </Field>
  );
}

const useStyles = createStyleHook((colors) => ({
  passwordContainer: { justifyContent: 'center' },
  password: { paddingRight: TOUCH_TARGET_SIZE + 4, fontFamily: FONTS.regular, fontSize: 16, color: colors.ink },
  visibilityToggle: { position: 'absolute', right: 2 },
  code: {
    minHeight: 64,
    textAlign: 'center',
    fontFamily: FONTS.display,
    fontSize: 36,
    letterSpacing: 10,
    color: colors.ink,
  },
}));
