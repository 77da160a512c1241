import { type Profile, TIERS } from '@hoopfed/core';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Icon, Row, Sheet, Text, Touchable } from '@/components/ui';
import { formatInteger } from '@/format';
import { createStyleHook, RADIUS, SPACING } from '@/theme';

import { PlayerCard } from './PlayerCard';
import { TierCrest } from './TierCrest';

const CREST_SIZE = 48;
const PREVIEW_HEIGHT_FRACTION = 0.43;

/** Previews the player's card at each tier, starting with the next one. */
export function TierSheet({ profile, onClose }: { profile: Profile; onClose(): void }): ReactElement {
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
            <TierCrest tier={tier} size={CREST_SIZE} />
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
