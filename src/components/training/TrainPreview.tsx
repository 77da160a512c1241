import { type DrillDiagram, type TrainingSession, WEEKDAY_NAMES, XP_POINTS } from '@hoopfed/core';
import type { ReactElement } from 'react';

import type { Benefit } from '@/components/billing/BenefitList';
import { ProPreview } from '@/components/billing/ProPreview';
import { Banner, GroupLabel, IconTile, ListGroup, ListRow } from '@/components/ui';

import { CourtDiagram } from './CourtDiagram';
import { IntensityBadge } from './IntensityBadge';

const BENEFITS: Benefit[] = [
  { icon: 'basketball', text: 'Drills for your position and level' },
  { icon: 'calendar-check', text: 'Hard days kept clear of your games' },
  { icon: 'timer-outline', text: 'Guided sessions with timers and cues' },
  { icon: 'star-four-points', text: `${XP_POINTS.drill} XP for every drill you finish` },
];

const SAMPLE_SESSIONS: Omit<TrainingSession, 'note'>[] = [
  { dayIndex: 0, theme: 'Pull-ups', intensity: 'hard' },
  { dayIndex: 2, theme: 'Catch and shoot', intensity: 'moderate' },
  { dayIndex: 5, theme: 'Form and free throws', intensity: 'light' },
];

const SAMPLE_DIAGRAM: DrillDiagram = {
  spots: [[44, 25]],
  cones: [[35, 24]],
  paths: [
    {
      kind: 'dribble',
      points: [
        [44, 25],
        [34, 29],
        [27, 24],
        [33, 18],
      ],
    },
    {
      kind: 'shot',
      points: [
        [33, 18],
        [25, 5.25],
      ],
    },
  ],
};

export function TrainPreview(): ReactElement {
  return (
    <ProPreview
      title="Your drill week"
      message="Answer four questions and get a week of sessions you can run on your own."
      benefits={BENEFITS}
    >
      <GroupLabel text="Sample week" />
      <Banner
        tone="muted"
        message="This sample is for a college point guard with a Friday game. Yours is built from your own answers."
      />
      <ListGroup>
        {SAMPLE_SESSIONS.map(({ dayIndex, theme, intensity }) => (
          <ListRow
            key={dayIndex}
            title={theme}
            subtitle={`${WEEKDAY_NAMES[dayIndex]} · 60 min`}
            leading={<IconTile name="basketball" />}
            trailing={<IntensityBadge intensity={intensity} />}
          />
        ))}
      </ListGroup>
      <GroupLabel text="Sample drill · Snake to the elbow" />
      <CourtDiagram diagram={SAMPLE_DIAGRAM} />
    </ProPreview>
  );
}
