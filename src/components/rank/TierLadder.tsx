import { getTierProgress, type Profile, TIERS } from '@hoopfed/core';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Card, Icon, Row, Sheet, Text, Touchable } from '@/components/ui';
import { formatInteger } from '@/format';
import { createStyleHook, RADIUS, SPACING } from '@/theme';

import { PlayerCard } from './PlayerCard';
import { TierCrest } from './TierCrest';

const MAX_CREST_SIZE = 48;
const PREVIEW_HEIGHT_FRACTION = 0.43;

/** All tiers in one row. It opens a sheet that previews each tier's card. */
export function TierLadder({ profile }: { profile: Profile }): ReactElement {
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const rowWidth = useWindowDimensions().width - 4 * SPACING.gutter;
  const crestSize = Math.min(MAX_CREST_SIZE, Math.floor(rowWidth / TIERS.length));
  const { nextTier } = getTierProgress(profile.xp);
  const progressText = nextTier
    ? `${formatInteger(nextTier.minimumXp - profile.xp)} XP to ${nextTier.name}`
    : 'You’ve earned every tier';
  return (
    <>
      <Card label={`${progressText}. See all tiers`} onPress={() => setIsSheetOpen(true)}>
        <Row>
          <Text variant="strong" style={styles.progress}>
            {progressText}
          </Text>
          <Icon name="chevron-right" color="muted" />
        </Row>
        <View style={styles.crests}>
          {TIERS.map(({ name }, tier) => (
            <View key={name} style={tier > profile.tier && styles.locked}>
              <TierCrest tier={tier} size={crestSize} />
            </View>
          ))}
        </View>
      </Card>
      {isSheetOpen && <TierSheet profile={profile} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function TierSheet({ profile, onClose }: { profile: Profile; onClose(): void }): ReactElement {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const [selectedTier, setSelectedTier] = useState(Math.min(profile.tier + 1, TIERS.length - 1));
  return (
    <Sheet title="The eight tiers" onClose={onClose}>
      <View style={styles.preview}>
        <PlayerCard profile={{ ...profile, tier: selectedTier }} maxHeight={height * PREVIEW_HEIGHT_FRACTION} />
      </View>
      <View role="radiogroup" aria-label="Tier" style={styles.grid}>
        {TIERS.map(({ name, minimumXp }, tier) => (
          <Touchable
            key={name}
            role="radio"
            aria-checked={tier === selectedTier}
            aria-label={`${name}, ${formatInteger(minimumXp)} XP, ${tier > profile.tier ? 'locked' : 'earned'}`}
            onPress={() => setSelectedTier(tier)}
            style={[styles.option, fontScale > 1 && styles.wideOption, tier === selectedTier && styles.selectedOption]}
          >
            <TierCrest tier={tier} size={MAX_CREST_SIZE} />
            <Text variant="captionStrong" align="center">
              {name}
            </Text>
            <Row gap={2}>
              {tier > profile.tier ? (
                <Icon name="lock" color="muted" size={13} />
              ) : (
                <Icon name="check-bold" color="good" size={13} />
              )}
              <Text variant="caption" color="muted">
                {formatInteger(minimumXp)}
              </Text>
            </Row>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createStyleHook((colors) => ({
  progress: { flex: 1 },
  crests: { flexDirection: 'row', justifyContent: 'space-between' },
  locked: { opacity: 0.35 },
  preview: { paddingVertical: SPACING.gutter },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    width: '25%',
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  wideOption: { width: '50%' },
  selectedOption: { borderColor: colors.brandFill, backgroundColor: colors.card },
}));
