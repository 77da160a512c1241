import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { Text } from 'react-native';

import { FONTS } from '@/theme';

import { CARD_TEXT_COLORS } from './art/palettes';

const LINE_HEIGHT_RATIO = 1.22;
/** An upper bound on a handle's mean glyph width in the display font, as a fraction of the font size. */
const GLYPH_WIDTH_RATIO = 0.5;

/** A card's rendered width divided by the width of its layout. */
export const CardScaleContext = createContext(1);

/** Returns the largest font size up to `maxSize` at which `handle` fits on one line of `lineWidth`. */
export function fitHandleSize(handle: string, lineWidth: number, maxSize: number): number {
  return Math.min(maxSize, lineWidth / (handle.length * GLYPH_WIDTH_RATIO));
}

interface CardTextProps {
  children: ReactNode;
  /** In layout units, as is `letterSpacing`. */
  size: number;
  letterSpacing?: number;
  font?: keyof typeof FONTS;
  color?: string;
}

/** Text that is part of a card's artwork. It scales with the card and ignores the system font size. */
export function CardText({
  children,
  size,
  letterSpacing = 0,
  font = 'display',
  color = CARD_TEXT_COLORS.primary,
}: CardTextProps): ReactElement {
  const scale = use(CardScaleContext);
  const fontSize = size * scale;
  return (
    <Text
      allowFontScaling={false}
      style={{
        color,
        fontFamily: FONTS[font],
        fontSize,
        lineHeight: fontSize * LINE_HEIGHT_RATIO,
        letterSpacing: letterSpacing * scale,
      }}
    >
      {children}
    </Text>
  );
}
