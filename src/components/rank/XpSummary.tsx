import { getTierProgress, TIERS, XP_POINTS, XP_SOURCES, type XpEvent } from '@hoopfed/core';
import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AdviceLine, HeroCard, LabeledBar, Row, Text } from '@/components/ui';
import { formatCount, formatInteger } from '@/format';
import { useProfile } from '@/store/hooks';

import { TierCrest } from './TierCrest';
import { XP_SOURCE_DISPLAY } from './xpSources';

/** The player's XP total and each source's share of it. */
export function XpSummary({ events }: { events: XpEvent[] }): ReactElement {
  const { xp } = useProfile();
  const { tier, nextTier } = getTierProgress(xp);
  return (
    <HeroCard>
      <Row>
        <View style={styles.total}>
          <Text variant="title">{formatInteger(xp)} XP</Text>
          <Text variant="caption" color="muted">
            {TIERS[tier].name}
            {nextTier && ` · ${formatInteger(nextTier.minimumXp - xp)} to ${nextTier.name}`}
          </Text>
        </View>
        <TierCrest tier={tier} size={60} />
      </Row>
      {XP_SOURCES.map((source) => {
        const sourceEvents = events.filter((event) => event.source === source);
        const points = sumBy(sourceEvents, (event) => event.points);
        const { noun, tone } = XP_SOURCE_DISPLAY[source];
        return (
          <LabeledBar
            key={source}
            label={formatCount(sourceEvents.length, noun)}
            valueText={`${formatInteger(points)} XP`}
            fraction={xp > 0 ? points / xp : 0}
            color={tone}
          />
        );
      })}
      <AdviceLine
        text={`Earn ${XP_POINTS.meal} XP for each meal, ${XP_POINTS.drill} for each drill and ${XP_POINTS.game} for each game.`}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  total: { flex: 1 },
});
