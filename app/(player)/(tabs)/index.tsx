import { addLocalDays } from '@hoopfed/core';
import { router } from 'expo-router';
import { type ReactElement, useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { DayMeals } from '@/components/home/DayMeals';
import { DayNavigator } from '@/components/home/DayNavigator';
import { DayOverview } from '@/components/home/DayOverview';
import { DayPrompts } from '@/components/home/DayPrompts';
import { ScoreChart } from '@/components/home/ScoreChart';
import { StatusTiles } from '@/components/home/StatusTiles';
import { useSelectedDate } from '@/components/home/useSelectedDate';
import { SyncBanners } from '@/components/sync/SyncBanners';
import { Screen } from '@/components/ui';
import { formatRelativeDate } from '@/format';
import { useToday } from '@/hooks/useClock';
import { usePlayerStore } from '@/store/hooks';

const SCAN_ACTION = { title: 'Scan', icon: 'camera', onPress: () => router.navigate('/scan') } as const;

/** Subscribes to no records, so that a write re-renders only the cards that show it. */
export default function HomeRoute(): ReactElement {
  const store = usePlayerStore();
  const today = useToday();
  const [date, setDate] = useSelectedDate(today);
  const scrollRef = useRef<ScrollView>(null);
  const isToday = date === today;

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [date]);

  return (
    <Screen
      title={isToday ? 'Hoopfed' : formatRelativeDate(date, today)}
      actions={[
        isToday
          ? { icon: 'history', label: 'Earlier days', onPress: () => setDate(addLocalDays(today, -1)) }
          : { icon: 'calendar-today', label: 'Show today', onPress: () => setDate(today) },
        { icon: 'cog-outline', label: 'Settings', onPress: () => router.navigate('/settings') },
      ]}
      onBack={isToday ? null : () => setDate(today)}
      onRefresh={() => store.sync()}
      floatingAction={isToday ? SCAN_ACTION : undefined}
      scrollRef={scrollRef}
    >
      <SyncBanners />
      {!isToday && <DayNavigator date={date} today={today} onSelect={setDate} />}
      <DayOverview date={date} isToday={isToday} />
      {isToday && <StatusTiles today={today} />}
      {isToday && <DayPrompts today={today} />}
      <DayMeals date={date} isToday={isToday} />
      <ScoreChart today={today} selectedDate={date} onSelect={setDate} />
    </Screen>
  );
}
