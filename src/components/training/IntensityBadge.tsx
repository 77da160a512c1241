import { SESSION_INTENSITY_LABELS, type SessionIntensity } from '@hoopfed/core';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui';
import type { Tone } from '@/theme';

const INTENSITY_TONES: Record<SessionIntensity, Tone> = { light: 'water', moderate: 'fair', hard: 'brand' };

export function IntensityBadge({ intensity }: { intensity: SessionIntensity }): ReactElement {
  return <Badge text={SESSION_INTENSITY_LABELS[intensity]} tone={INTENSITY_TONES[intensity]} />;
}
