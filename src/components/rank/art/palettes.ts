export interface TierPalette {
  /** Gradient stops of frames and ornaments. Equal stops give a matte finish. */
  metal: readonly string[];
  /** Text and highlights. Its contrast against `base` exceeds 4.5:1. */
  accent: string;
  glow: string;
  base: string;
}

/** Indexed by tier. */
export const TIER_PALETTES: readonly TierPalette[] = [
  { metal: ['#8794A3', '#8794A3'], accent: '#C3CDD8', glow: '#323F4E', base: '#19222D' },
  { metal: ['#EDB384', '#B9713B', '#83491F'], accent: '#F2BC8F', glow: '#693A1A', base: '#1E120A' },
  { metal: ['#B8F7D6', '#3CC486', '#15794E'], accent: '#86EDB9', glow: '#0F6343', base: '#051C14' },
  { metal: ['#E6F5FF', '#62B2F7', '#1F62C4', '#8CCBFF'], accent: '#9FD4FF', glow: '#1450A8', base: '#06142E' },
  { metal: ['#F5E8FF', '#BC8AF7', '#7437CF', '#DDBDFF'], accent: '#DCBDFF', glow: '#6229B3', base: '#16082C' },
  {
    metal: ['#FFEFEA', '#FF9A8E', '#CC2A43', '#FFC9BD', '#D9455A'],
    accent: '#FFC0B6',
    glow: '#A5122F',
    base: '#22040B',
  },
  {
    metal: ['#FFF9D9', '#F7CC4F', '#B97B10', '#FFEFA3', '#D99A1E'],
    accent: '#FFE38A',
    glow: '#8F5D06',
    base: '#170E01',
  },
  {
    metal: ['#7DF9FF', '#A99BFF', '#FF8AD8', '#FFB36B', '#FFF7B0', '#7DFFCF'],
    accent: '#E4FCFF',
    glow: '#22155E',
    base: '#030209',
  },
];

export const CARD_TEXT_COLORS = { primary: '#FFFFFF', secondary: '#D3DBE4' } as const;
export const CARD_LINE_COLOR = 'rgba(255, 255, 255, 0.18)';
