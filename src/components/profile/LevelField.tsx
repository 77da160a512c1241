import { type Level, LEVEL_LABELS, LEVELS } from '@hoopfed/core';
import type { ReactElement } from 'react';

import { type IconName, OptionCards } from '@/components/ui';

import { useProfileField } from './useProfileField';

const LEVEL_DETAILS: Record<Level, { icon: IconName; description: string }> = {
  rec: { icon: 'basketball-hoop-outline', description: 'Pickup runs and league nights' },
  high_school: { icon: 'whistle-outline', description: 'School, club or travel team' },
  college: { icon: 'school-outline', description: 'Varsity or club, any division' },
  semi_pro: { icon: 'medal-outline', description: 'Regional and development leagues' },
  pro: { icon: 'trophy-outline', description: 'Basketball is your job' },
};

const LEVEL_OPTIONS = LEVELS.map((level) => ({ value: level, title: LEVEL_LABELS[level], ...LEVEL_DETAILS[level] }));

export function LevelField(): ReactElement {
  const { value, onChange } = useProfileField('level');
  return <OptionCards value={value} onChange={onChange} label="Level" options={LEVEL_OPTIONS} />;
}
