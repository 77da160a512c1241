import type { Food, FoodCategory } from '@hoopfed/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui';
import { type Tone, useColors } from '@/theme';

const CATEGORY_ICONS: Record<FoodCategory, { name: IconName; tone: Tone }> = {
  grain: { name: 'barley', tone: 'fair' },
  starchy_vegetable: { name: 'sprout', tone: 'fair' },
  vegetable: { name: 'leaf', tone: 'good' },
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

/** The first pattern that matches a food's name overrides its category's icon. */
const NAME_ICONS: { pattern: RegExp; name: IconName }[] = [
  { pattern: /^(?!.* with ).*(sauce|dressing|broth)$/i, name: 'soy-sauce' },
  { pattern: /pizza/i, name: 'pizza' },
  { pattern: /burger/i, name: 'hamburger' },
  { pattern: /bowl|stir-fry|oatmeal$|cereal/i, name: 'bowl-mix' },
  { pattern: /burrito|taco|quesadilla/i, name: 'taco' },
  { pattern: /sandwich$|bread$|toast$|bagel/i, name: 'bread-slice' },
  { pattern: /curry$|soup|stew/i, name: 'pot-steam' },
  { pattern: /noodle|ramen|spaghetti|pasta/i, name: 'noodles' },
  { pattern: /\brice$/i, name: 'rice' },
  { pattern: /fries/i, name: 'french-fries' },
  { pattern: /\beggs?\b|omelet/i, name: 'egg-fried' },
  { pattern: /chicken|turkey/i, name: 'food-drumstick' },
  { pattern: /fish|salmon|tuna/i, name: 'fish' },
  { pattern: /steak|beef/i, name: 'food-steak' },
  { pattern: /coffee|\btea\b|latte/i, name: 'coffee' },
];

export function FoodIcon({ food, size = 40 }: { food?: Pick<Food, 'name' | 'category'>; size?: number }): ReactElement {
  const categoryIcon = CATEGORY_ICONS[food?.category ?? 'dish'];
  const { name } = NAME_ICONS.find(({ pattern }) => food && pattern.test(food.name)) ?? categoryIcon;
  const { tone } = categoryIcon;
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: useColors()[`${tone}Tint`] }]}>
      <Icon name={name} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: 10, alignItems: 'center', justifyContent: 'center' },
});
