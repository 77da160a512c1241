import { getTierProgress, LEVEL_LABELS, POSITION_LABELS, type Profile, TIERS } from '@hoopfed/core';
import { type ReactElement, use } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatInteger } from '@/format';
import { SPACING } from '@/theme';

import { CardBackground } from './art/CardBackground';
import { CARD_LAYOUT } from './art/cardTextures';
import { FoilSheen } from './art/FoilSheen';
import { CARD_LINE_COLOR, CARD_TEXT_COLORS, TIER_PALETTES } from './art/palettes';
import { CardScaleContext, CardText, fitHandleSize } from './CardText';
import { TierCrest } from './TierCrest';

const MAX_WIDTH = 320;
const PADDING = 24;
const CREST_SIZE = 200;
const FOIL_MINIMUM_TIER = 6;

interface PlayerCardProps {
  /** `profile.tier` selects the artwork. A tier above the one that `profile.xp` earns is drawn as a locked preview. */
  profile: Profile;
  maxHeight?: number;
}

export function PlayerCard({ profile, maxHeight = Infinity }: PlayerCardProps): ReactElement {
  const { tier, handle, position, level, archetype, xp } = profile;
  const maxWidth = Math.min(MAX_WIDTH, useWindowDimensions().width - 2 * SPACING.inset);
  const scale = Math.min(maxWidth / CARD_LAYOUT.width, maxHeight / CARD_LAYOUT.height);
  const { accent, glow } = TIER_PALETTES[tier];
  const shape = {
    width: CARD_LAYOUT.width * scale,
    height: CARD_LAYOUT.height * scale,
    borderRadius: CARD_LAYOUT.radius * scale,
  };
  const details = [handle, POSITION_LABELS[position], LEVEL_LABELS[level], archetype, `${formatInteger(xp)} XP`];

  return (
    <View
      accessible
      role="img"
      aria-label={`${TIERS[tier].name} card: ${details.join(', ')}`}
      style={[styles.card, shape, { boxShadow: `0 6px ${12 + 3 * tier}px ${glow}99` }]}
    >
      <CardScaleContext value={scale}>
        <View style={[styles.clip, shape]}>
          <CardBackground tier={tier} />
          <View style={[styles.crest, { top: (CARD_LAYOUT.crestY - CREST_SIZE / 2) * scale }]}>
            <TierCrest tier={tier} size={CREST_SIZE * scale} />
          </View>
          <View style={[styles.content, { padding: PADDING * scale, paddingTop: 18 * scale }]}>
            <View style={styles.row}>
              <CardText size={42}>{position}</CardText>
              <CardText size={18} letterSpacing={0.8}>
                {LEVEL_LABELS[level].toUpperCase()}
              </CardText>
            </View>
            <View style={styles.identity}>
              <CardText size={19} letterSpacing={4} color={accent}>
                {TIERS[tier].name.toUpperCase()}
              </CardText>
              <CardText size={fitHandleSize(handle, CARD_LAYOUT.width - 2 * PADDING, 33)}>{handle}</CardText>
              <CardText size={14} font="regular" color={CARD_TEXT_COLORS.secondary}>
                {archetype}
              </CardText>
              <XpMeter tier={tier} xp={xp} />
            </View>
          </View>
          {tier >= FOIL_MINIMUM_TIER && <FoilSheen key={tier} width={shape.width} />}
        </View>
      </CardScaleContext>
    </View>
  );
}

function getMeterState(tier: number, xp: number): { fraction: number; caption: string } {
  const { tier: earnedTier, nextTier, fraction } = getTierProgress(xp);
  const { minimumXp } = TIERS[tier];
  if (tier > earnedTier) return { fraction: xp / minimumXp, caption: `Unlocks at ${formatInteger(minimumXp)}` };
  if (tier < earnedTier) return { fraction: 1, caption: 'Earned' };
  return { fraction, caption: nextTier ? `${nextTier.name} at ${formatInteger(nextTier.minimumXp)}` : 'Top tier' };
}

function XpMeter({ tier, xp }: { tier: number; xp: number }): ReactElement {
  const scale = use(CardScaleContext);
  const { fraction, caption } = getMeterState(tier, xp);
  return (
    <View style={[styles.meter, { marginTop: 8 * scale, gap: 5 * scale }]}>
      <View style={[styles.track, { height: 5 * scale }]}>
        <View style={[styles.fill, { width: `${100 * fraction}%`, backgroundColor: TIER_PALETTES[tier].accent }]} />
      </View>
      <View style={styles.row}>
        <CardText size={12.5} font="bold">
          {formatInteger(xp)} XP
        </CardText>
        <CardText size={12.5} font="regular" color={CARD_TEXT_COLORS.secondary}>
          {caption}
        </CardText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'center' },
  clip: { overflow: 'hidden' },
  crest: { position: 'absolute', alignSelf: 'center' },
  content: { flex: 1, justifyContent: 'space-between' },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  identity: { alignItems: 'center' },
  meter: { alignSelf: 'stretch' },
  track: { borderRadius: 3, backgroundColor: CARD_LINE_COLOR },
  fill: { height: '100%', borderRadius: 3 },
});
