import { getTierProgress, type Profile, TIERS } from '@hoopfed/core';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card, Icon, Row, Text } from '@/components/ui';
import { formatInteger } from '@/format';
import { SPACING } from '@/theme';

import { TierCrest } from './TierCrest';
import { TierSheet } from './TierSheet';

const MAX_CREST_SIZE = 48;

/** All tiers in one row. It opens a sheet that previews each tier's card. */
export function TierLadder({ profile }: { profile: Profile }): ReactElement {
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

const styles = StyleSheet.create({
  progress: { flex: 1 },
  crests: { flexDirection: 'row', justifyContent: 'space-between' },
  locked: { opacity: 0.35 },
});
