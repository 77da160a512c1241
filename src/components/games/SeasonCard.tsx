import { formatSeason, LEVEL_LABELS, POSITION_LABELS, type Profile, type SeasonStats, TIERS } from '@hoopfed/core';
import type { ReactElement, Ref } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { CARD_LINE_COLOR, CARD_TEXT_COLORS, TIER_PALETTES } from '@/components/rank/art/palettes';
import { CardScaleContext, CardText, fitHandleSize } from '@/components/rank/CardText';
import { TierCrest } from '@/components/rank/TierCrest';
import { formatCount, formatDate } from '@/format';

import { describeStatLine, formatStat, formatStatLine } from './gameText';
import { PointsTrend } from './PointsTrend';
import { SEASON_CARD_LAYOUT, SeasonCardBackground } from './SeasonCardBackground';

const LOGO_SOURCE = require('../../../assets/logo.png');
const HEADING_COLOR = '#FF9466';
const CREST_SIZE = 68;
const HANDLE_WIDTH = 236;
const LOGO_SIZE = 20;

interface SeasonCardProps {
  profile: Profile;
  stats: SeasonStats;
  width: number;
  ref?: Ref<View>;
}

/** The three averages share one row, so longer numbers get smaller type. */
function getAverageFontSize({ pts, reb, ast }: SeasonStats['averages']): number {
  if (Math.max(pts, reb, ast) >= 100) return 42;
  return reb >= 10 ? 48 : 54;
}

function describePercent(label: string, percent: number | null): string {
  return `${label} ${percent === null ? 'not attempted' : `${formatStat(percent)}%`}`;
}

function describeCard({ handle, position, level, tier }: Profile, stats: SeasonStats): string {
  const { season, games, averages, percents, highPoints, bestGame } = stats;
  return [
    `Stat Card of ${handle}, ${POSITION_LABELS[position]}, ${LEVEL_LABELS[level]}, ${TIERS[tier].name}`,
    `${formatSeason(season)} season, ${formatCount(games.length, 'game')}`,
    `${describeStatLine(averages)} per game`,
    describePercent('Field goals', percents.fieldGoal),
    describePercent('Threes', percents.threePoint),
    describePercent('Free throws', percents.freeThrow),
    `Season high ${highPoints}`,
    `Best game on ${formatDate(bestGame.playedOn, 'MMMM d')}: ${describeStatLine(bestGame)}`,
    'Self-reported',
  ].join('. ');
}

/** The Stat Card at any `width`. It has square corners, and names no opponent or venue because it is posted publicly. */
export function SeasonCard({ profile, stats, width, ref }: SeasonCardProps): ReactElement {
  const { handle, position, level, tier } = profile;
  const { season, games, averages, percents, highPoints, bestGame } = stats;
  const scale = width / SEASON_CARD_LAYOUT.width;
  const averageSize = getAverageFontSize(averages);
  return (
    <View
      ref={ref}
      collapsable={false}
      accessible
      role="img"
      aria-label={describeCard(profile, stats)}
      style={{ width, height: SEASON_CARD_LAYOUT.height * scale }}
    >
      <SeasonCardBackground tier={tier} scale={scale} />
      <CardScaleContext value={scale}>
        <View style={[styles.content, { padding: SEASON_CARD_LAYOUT.padding * scale, paddingTop: 14 * scale }]}>
          <View style={styles.row}>
            <View>
              <Label
                text={`${formatSeason(season)} season · ${formatCount(games.length, 'game')}`}
                color={HEADING_COLOR}
              />
              <CardText size={fitHandleSize(handle, HANDLE_WIDTH, 36)}>{handle}</CardText>
              <CardText size={14} font="regular" color={CARD_TEXT_COLORS.secondary}>
                {POSITION_LABELS[position]} · {LEVEL_LABELS[level]}
              </CardText>
            </View>
            <View style={styles.centered}>
              <TierCrest tier={tier} size={CREST_SIZE * scale} />
              <CardText size={14} letterSpacing={0.8} color={TIER_PALETTES[tier].accent}>
                {TIERS[tier].name.toUpperCase()}
              </CardText>
            </View>
          </View>
          <View style={styles.row}>
            <Figure label="PPG" value={formatStat(averages.pts)} size={averageSize} />
            <Figure label="RPG" value={formatStat(averages.reb)} size={averageSize} />
            <Figure label="APG" value={formatStat(averages.ast)} size={averageSize} />
          </View>
          <View
            style={[
              styles.row,
              styles.splits,
              { paddingVertical: 7 * scale, borderTopWidth: scale, borderBottomWidth: scale },
            ]}
          >
            <Figure label="FG%" value={formatStat(percents.fieldGoal)} size={26} />
            <Figure label="3P%" value={formatStat(percents.threePoint)} size={26} />
            <Figure label="FT%" value={formatStat(percents.freeThrow)} size={26} />
            <Figure label="MPG" value={formatStat(averages.minutes)} size={26} />
          </View>
          <View style={{ gap: 4 * scale }}>
            <Label text="Points by game" color={HEADING_COLOR} />
            <PointsTrend stats={stats} />
          </View>
          <View style={styles.row}>
            <View>
              <Label text={`Best game · ${formatDate(bestGame.playedOn, 'MMM d')}`} color={HEADING_COLOR} />
              <CardText size={25}>{formatStatLine(bestGame).toUpperCase()}</CardText>
            </View>
            <View style={styles.seasonHigh}>
              <Label text="Season high" color={HEADING_COLOR} />
              <CardText size={25}>{highPoints}</CardText>
            </View>
          </View>
          <View style={styles.row}>
            <View style={[styles.row, { gap: 6 * scale }]}>
              <Image
                source={LOGO_SOURCE}
                fadeDuration={0}
                style={{ width: LOGO_SIZE * scale, height: LOGO_SIZE * scale }}
              />
              <CardText size={20} letterSpacing={0.6}>
                HOOPFED
              </CardText>
            </View>
            <CardText size={13} font="regular" color={CARD_TEXT_COLORS.secondary}>
              Self-reported
            </CardText>
          </View>
        </View>
      </CardScaleContext>
    </View>
  );
}

function Label({ text, color }: { text: string; color: string }): ReactElement {
  return (
    <CardText size={12} font="bold" letterSpacing={0.6} color={color}>
      {text.toUpperCase()}
    </CardText>
  );
}

function Figure({ label, value, size }: { label: string; value: string; size: number }): ReactElement {
  return (
    <View style={styles.figure}>
      <CardText size={size}>{value}</CardText>
      <Label text={label} color={CARD_TEXT_COLORS.secondary} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'space-between' },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  centered: { alignItems: 'center' },
  splits: { borderColor: CARD_LINE_COLOR },
  figure: { flex: 1, alignItems: 'center' },
  seasonHigh: { position: 'absolute', right: 0, alignItems: 'flex-end' },
});
