import type { Meal } from '@hoopfed/core';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FoodIcon } from '@/components/foods/FoodIcon';

import { useMealPhotoSource } from './useMealPhotoSource';

/** The icon of the meal's first food, covered by its photo once that has loaded. */
export function MealThumbnail({ meal }: { meal: Meal }): ReactElement {
  const { source } = useMealPhotoSource(meal, 'thumbnail');
  return (
    <View aria-hidden style={styles.thumbnail}>
      <FoodIcon food={meal.items.at(0)} size={52} />
      {source && <Image source={source} accessibilityLabel="" transition={150} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: 10, overflow: 'hidden' },
});
