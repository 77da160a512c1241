import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, type TextStyle, View, type ViewStyle } from 'react-native';

import type { DateTimeInputProps } from '@/services/dateTimeInput';
import { useServices } from '@/services/services';
import { createStyleHook, RADIUS, SPACING } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { useVoiceOverAnnouncement } from './useVoiceOverAnnouncement';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

/** The box style shared by text, date and time inputs. */
export function useInputStyle(hasError = false): StyleProp<ViewStyle & TextStyle> {
  const styles = useStyles();
  return [styles.input, hasError && styles.invalidInput];
}

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  const styles = useStyles();
  useVoiceOverAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" accessible aria-live="polite" style={styles.error}>
      <Icon name="alert-circle" color="error" size={17} />
      <Text variant="caption" color="error" style={styles.errorText}>
        {message}
      </Text>
    </View>
  );
}

/** A label above any input, with its error or hint below. */
export function Field({ label, error, hint, style, children }: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={[useStyles().field, style]}>
      <Text variant="captionStrong" color="muted">
        {label}
      </Text>
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function DateTimeField({ error, hint, style, ...inputProps }: FieldProps & DateTimeInputProps): ReactElement {
  const { DateTimeInput } = useServices();
  return (
    <Field label={inputProps.label} error={error} hint={hint} style={style}>
      <DateTimeInput {...inputProps} hasError={Boolean(error)} />
    </Field>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: { gap: 6 },
  input: {
    minHeight: 48,
    paddingHorizontal: SPACING.gutter,
    borderRadius: RADIUS.input,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  invalidInput: { borderColor: colors.error },
  error: { flexDirection: 'row', gap: 4 },
  errorText: { flex: 1 },
}));
