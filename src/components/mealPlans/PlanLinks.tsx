import { formatMoney, type MealPlan } from '@hoopfed/core';
import { sumBy, uniqBy } from 'es-toolkit';
import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card, Icon, type IconName, Row, Text } from '@/components/ui';
import { formatCount } from '@/format';
import { SPACING } from '@/theme';

import { formatPrepTime } from './mealDisplay';
import { useShoppingItems } from './planHooks';

/** Multiplied by the font scale. The tiles stack when two do not fit in a row. */
const MIN_TILE_WIDTH = 150;

/** The tiles that open the Shopping List and the Prep Guide. */
export function PlanLinks({ plan }: { plan: MealPlan }): ReactElement {
  const groceryCount = useShoppingItems(plan).filter((item) => !item.isPantry).length;
  const sessionCount = uniqBy(plan.prep, (step) => step.day).length;
  const prepTime = formatPrepTime(sumBy(plan.prep, (step) => step.minutes));
  return (
    <View style={styles.tiles}>
      <LinkTile
        icon="cart"
        title="Shopping list"
        subtitle={`${formatCount(groceryCount, 'item')} · about ${formatMoney(plan.estCost, plan.currency)}`}
        href={`/meal-plan/${plan.id}/shopping`}
      />
      <LinkTile
        icon="pot-steam"
        title="Prep guide"
        subtitle={sessionCount > 0 ? `${formatCount(sessionCount, 'session')} · ${prepTime}` : 'Nothing to prep'}
        href={`/meal-plan/${plan.id}/prep`}
      />
    </View>
  );
}

interface LinkTileProps {
  icon: IconName;
  title: string;
  subtitle: string;
  href: Href;
}

function LinkTile({ icon, title, subtitle, href }: LinkTileProps): ReactElement {
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <Card label={`${title}, ${subtitle}`} onPress={() => router.push(href)} style={[styles.tile, { flexBasis }]}>
      <Row gap={6}>
        <Icon name={icon} color="brand" size={20} />
        <Text variant="strong">{title}</Text>
      </Row>
      <Text variant="caption" color="muted">
        {subtitle}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  tile: { flexGrow: 1, maxWidth: '100%', gap: 2 },
});
