import {
  type Drill,
  isDrillCompleted,
  LEVEL_LABELS,
  type LocalDate,
  POSITION_LABELS,
  sumDrillMinutes,
  TRAINING_LOCATION_LABELS,
  type TrainingPlan,
  type TrainingSession,
} from '@hoopfed/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AdviceLine, Badge, Button, HeroCard } from '@/components/ui';
import { SPACING } from '@/theme';

import { IntensityBadge } from './IntensityBadge';
import { SessionHeading } from './SessionHeading';
import { useWeekAccess } from './useWeekAccess';

interface SessionCardProps {
  plan: TrainingPlan;
  session: TrainingSession;
  date: LocalDate;
  drills: Drill[];
  onMove(): void;
}

export function SessionCard({ plan, session, date, drills, onMove }: SessionCardProps): ReactElement {
  const { canComplete, canEdit } = useWeekAccess(date);
  const isFinished = drills.every(isDrillCompleted);
  const details = [
    `${sumDrillMinutes(drills)} min`,
    TRAINING_LOCATION_LABELS[plan.location],
    POSITION_LABELS[plan.position],
    LEVEL_LABELS[plan.level],
  ];

  return (
    <HeroCard stripeColor={isFinished ? 'good' : 'brandFill'}>
      <SessionHeading
        title={session.theme}
        subtitle={details.join(' · ').toLowerCase()}
        badge={isFinished ? <Badge text="Done" tone="good" /> : <IntensityBadge intensity={session.intensity} />}
      />
      <AdviceLine icon="whistle" text={session.note} />
      {!isFinished && (canComplete || canEdit) && (
        <View style={styles.actions}>
          {canComplete && (
            <Button
              title={drills.some(isDrillCompleted) ? 'Continue session' : 'Start session'}
              onPress={() => router.push(`/training/sessions/${date}`)}
              style={styles.mainAction}
            />
          )}
          {canEdit && (
            <Button
              title="Move"
              label="Move this session"
              variant="neutral"
              onPress={onMove}
              style={styles.secondAction}
            />
          )}
        </View>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  mainAction: { flexGrow: 8 },
  secondAction: { flexGrow: 1 },
});
