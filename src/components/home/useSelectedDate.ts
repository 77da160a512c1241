import type { LocalDate } from '@hoopfed/core';
import { useFocusEffect, useNavigation } from 'expo-router';
import type { BottomTabNavigationProp } from 'expo-router/js-tabs';
import type { ParamListBase } from 'expo-router/react-navigation';
import { useCallback, useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * The day that Home shows. It follows `today` until an earlier date is selected.
 * Pressing the Home tab or Android's back button returns to today.
 */
export function useSelectedDate(today: LocalDate): [LocalDate, (date: LocalDate) => void] {
  const navigation = useNavigation<BottomTabNavigationProp<ParamListBase>>();
  const [earlierDate, setEarlierDate] = useState<LocalDate | null>(null);

  useEffect(() => navigation.addListener('tabPress', () => setEarlierDate(null)), [navigation]);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || earlierDate === null) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setEarlierDate(null);
        return true;
      });
      return () => subscription.remove();
    }, [earlierDate]),
  );

  return [earlierDate ?? today, (date) => setEarlierDate(date < today ? date : null)];
}
