import { formatHeight, formatWeight, LEVEL_LABELS, POSITION_LABELS } from '@hoopfed/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TierCrest } from '@/components/rank/TierCrest';
import { Button, HeroCard, Row, Text } from '@/components/ui';
import { useProfile } from '@/store/hooks';
import { SPACING } from '@/theme';

export function ProfileSummaryCard(): ReactElement {
  const { handle, tier, position, level, heightCm, weightKg, units } = useProfile();
  return (
    <HeroCard>
      <Row gap={SPACING.gutter}>
        <TierCrest tier={tier} size={64} />
        <View style={styles.text}>
          <Text role="heading" aria-level={2} variant="heading">
            {handle}
          </Text>
          <Text variant="caption" color="muted">
            {POSITION_LABELS[position]} · {LEVEL_LABELS[level]}
          </Text>
          <Text variant="caption" color="muted">
            {formatHeight(heightCm, units)} · {formatWeight(weightKg, units)}
          </Text>
        </View>
      </Row>
      <Button
        title="Edit profile"
        icon="pencil-outline"
        variant="tinted"
        onPress={() => router.navigate('/settings/profile')}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
