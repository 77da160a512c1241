import type { FoodCategory } from '@hoopfed/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui';
import { type Tone, useColors } from '@/theme';

const CATEGORY_ICONS: Record<FoodCategory, { name: IconName; tone: Tone }> = {
  grain: { name: 'barley', tone: 'fair' },
  starchy_vegetable: { name: 'corn', tone: 'fair' },
  vegetable: { name: 'carrot', tone: 'good' },
  fruit: { name: 'food-apple', tone: 'good' },
  legume: { name: 'seed', tone: 'good' },
  protein: { name: 'arm-flex', tone: 'protein' },
  dairy: { name: 'cow', tone: 'water' },
  nut_seed: { name: 'peanut', tone: 'fair' },
  fat: { name: 'water', tone: 'fair' },
  sauce: { name: 'soy-sauce', tone: 'brand' },
  dish: { name: 'silverware-fork-knife', tone: 'brand' },
  snack: { name: 'pretzel', tone: 'fair' },
  sweet: { name: 'cupcake', tone: 'protein' },
  drink: { name: 'cup', tone: 'water' },
  sports_drink: { name: 'bottle-tonic', tone: 'water' },
  soft_drink: { name: 'bottle-soda', tone: 'water' },
  alcohol: { name: 'glass-wine', tone: 'muted' },
};

export function FoodIcon({ category, size = 40 }: { category: FoodCategory; size?: number }): ReactElement {
  const { name, tone } = CATEGORY_ICONS[category];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: useColors()[`${tone}Tint`] }]}>
      <Icon name={name} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: 10, alignItems: 'center', justifyContent: 'center' },
});
