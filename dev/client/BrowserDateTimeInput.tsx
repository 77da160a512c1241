import type { ReactElement } from 'react';
import { useColorScheme, View } from 'react-native';

import { useInputStyle } from '../../src/components/ui';
import type { DateTimeInputProps } from '../../src/services/dateTimeInput';
import { FONTS, useColors } from '../../src/theme';

export function BrowserDateTimeInput({
  label,
  mode,
  value,
  onChange,
  maximumDate,
  hasError,
}: DateTimeInputProps): ReactElement {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <View style={useInputStyle(hasError)}>
      <input
        aria-label={label}
        type={mode}
        value={value}
        max={maximumDate}
        onChange={(event) => onChange(event.target.value)}
        style={{
          flex: 1,
          width: '100%',
          padding: 0,
          border: 0,
          background: 'none',
          font: `16px ${FONTS.regular}`,
          color: useColors().ink,
          colorScheme,
        }}
      />
    </View>
  );
}
