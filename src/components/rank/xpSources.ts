import type { XpSource } from '@hoopfed/core';

import type { IconName } from '@/components/ui';
import type { Tone } from '@/theme';

export const XP_SOURCE_DISPLAY: Record<XpSource, { noun: string; title: string; icon: IconName; tone: Tone }> = {
  meal: { noun: 'meal', title: 'Meal logged', icon: 'silverware-fork-knife', tone: 'good' },
  drill: { noun: 'drill', title: 'Drill finished', icon: 'basketball', tone: 'water' },
  game: { noun: 'game', title: 'Game logged', icon: 'trophy', tone: 'brand' },
};
