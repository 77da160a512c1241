import { DAY_LOAD_LABELS, getScoreBand, type LocalDate } from '@hoopfed/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, HeroCard, LabeledBar, Row, ScoreRing, Text } from '@/components/ui';
import { WaterCard } from '@/components/water/WaterCard';
import { formatInteger } from '@/format';
import { useProfile } from '@/store/hooks';
import { SPACING } from '@/theme';

import { buildMacroBars, type DaySummary, formatScoreBreakdown } from './daySummary';
import { NextMeal } from './NextMeal';
import { useDaySummaries } from './useDaySummaries';

/** The score card and the water card of one day. */
export function DayOverview({ date, isToday }: { date: LocalDate; isToday: boolean }): ReactElement {
  const [day] = useDaySummaries(date, 1);
  const { score, load } = day;
  return (
    <>
      <HeroCard stripeColor={score ? getScoreBand(score.fuelScore).tone : 'brandFill'}>
        <Row isSpread>
          <Text role="heading" aria-level={2} variant="subheading">
            {isToday ? 'Today’s Fuel Score' : 'Fuel Score'}
          </Text>
          <Badge text={DAY_LOAD_LABELS[load]} tone={load === 'rest' ? 'muted' : 'brand'} />
        </Row>
        <Row gap={SPACING.gutter}>
          <ScoreRing fuelScore={score?.fuelScore ?? null} />
          <View style={styles.details}>
            <ScoreDetails day={day} isToday={isToday} />
          </View>
        </Row>
        {isToday && <NextMeal today={date} load={load} />}
      </HeroCard>
      <WaterCard date={date} totalMl={day.waterMl} targetMl={day.targets.waterMl} isToday={isToday} />
    </>
  );
}

function ScoreDetails({ day, isToday }: { day: DaySummary; isToday: boolean }): ReactElement {
  const { isPro } = useProfile();
  if (!day.score) {
    const { carbsG, proteinG } = day.targets;
    return (
      <>
        <Text variant="heading">{isToday ? 'Time to fuel up' : 'No score'}</Text>
        <Text variant="caption" color="muted">
          {isToday
            ? `A day like this runs on about ${formatInteger(carbsG)}\u00A0g of carbs and ${formatInteger(proteinG)}\u00A0g of protein.`
            : 'A day gets its score from the meals you log.'}
        </Text>
      </>
    );
  }
  return (
    <>
      {buildMacroBars(day, isPro).map((bar) => (
        <LabeledBar key={bar.label} {...bar} />
      ))}
      <Text variant="caption" color="muted">
        {formatScoreBreakdown(day.score)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1, gap: 6 },
});
