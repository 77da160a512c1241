import { type LeaderboardRow, TIERS } from '@hoopfed/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TierCrest } from '@/components/rank/TierCrest';
import { Badge, Row, Text } from '@/components/ui';
import { formatInteger } from '@/format';
import { CARD_SHADOW, createStyleHook, RADIUS, SPACING } from '@/theme';

const HIGHLIGHTED_PLACE_COUNT = 3;

export function LeaderboardRowCard({ row }: { row: LeaderboardRow }): ReactElement {
  const styles = useStyles();
  const { place, handle, tier, isYou } = row;
  return (
    <View
      accessible
      role="group"
      aria-label={`${isYou ? 'You, number' : 'Number'} ${formatInteger(place)}: ${handle}, ${TIERS[tier].name}`}
      style={[styles.row, isYou && styles.ownRow]}
    >
      <Text
        variant="heading"
        color={place <= HIGHLIGHTED_PLACE_COUNT ? 'brand' : 'muted'}
        align="center"
        style={styles.place}
      >
        {formatInteger(place)}
      </Text>
      <View style={styles.identity}>
        <Text variant="strong">{handle}</Text>
        <Row style={styles.details}>
          <Text variant="caption" color="muted">
            {TIERS[tier].name}
          </Text>
          {isYou && <Badge text="You" />}
        </Row>
      </View>
      <TierCrest tier={tier} size={46} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gap,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderColor: colors.card,
    backgroundColor: colors.card,
    boxShadow: CARD_SHADOW,
  },
  ownRow: { borderColor: colors.brandFill },
  place: { minWidth: 32 },
  identity: { flex: 1 },
  details: { flexWrap: 'wrap' },
}));
