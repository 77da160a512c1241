import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, FONTS, TEXT_VARIANTS, useColors } from '@/theme';

/** Display type starts large, so it scales less than body text. */
const MAX_FONT_SCALE = { display: 1.4, body: 2 };

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color = 'ink', align, style, ...props }: TextProps): ReactElement {
  const colors = useColors();
  const variantStyle = TEXT_VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={variantStyle.fontFamily === FONTS.display ? MAX_FONT_SCALE.display : MAX_FONT_SCALE.body}
      {...props}
      style={[variantStyle, { color: colors[color], textAlign: align }, style]}
    />
  );
}
