import { DAYS_PER_WEEK, getWeekStart, localDateSchema } from '@hoopfed/core';
import { sortBy } from 'es-toolkit';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { BlockedRemindersBanner } from '@/components/schedule/BlockedRemindersBanner';
import { PracticeOffer } from '@/components/schedule/PracticeOffer';
import { ScheduleDay } from '@/components/schedule/ScheduleDay';
import { WeekSummaryCard } from '@/components/schedule/WeekSummaryCard';
import { SyncBanners } from '@/components/sync/SyncBanners';
import { Screen, WeekNavigator } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useDayContexts } from '@/hooks/useDayContexts';
import { usePlayerStore, useRecords } from '@/store/hooks';

/** Shows the week that contains the `date` parameter, or the current week. */
export default function ScheduleRoute(): ReactElement {
  const store = usePlayerStore();
  const today = useToday();
  const { date } = useLocalSearchParams<{ date?: string }>();
  const weekStart = getWeekStart(localDateSchema.safeParse(date).data ?? today);
  const days = useDayContexts(weekStart, DAYS_PER_WEEK);
  const eventsFromWeekStart = useRecords('scheduleEvents').filter((event) => event.localDate >= weekStart);
  const orderedEvents = sortBy(eventsFromWeekStart, ['startsAt']);
  const isCurrentWeek = weekStart === getWeekStart(today);
  const isScheduleEmpty = isCurrentWeek && orderedEvents.length === 0;
  const addAction = {
    title: 'Add',
    label: 'Add a game or practice',
    icon: 'plus',
    onPress: () => router.navigate(`/events/new?date=${isCurrentWeek ? today : weekStart}`),
  } as const;

  return (
    <Screen title="Schedule" onRefresh={() => store.sync()} floatingAction={isScheduleEmpty ? undefined : addAction}>
      <SyncBanners />
      <BlockedRemindersBanner />
      <WeekNavigator weekStart={weekStart} onChange={(nextWeekStart) => router.setParams({ date: nextWeekStart })} />
      {isScheduleEmpty ? <PracticeOffer /> : <WeekSummaryCard days={days} today={today} />}
      {days.map((day) => (
        <ScheduleDay
          key={day.date}
          day={day}
          events={orderedEvents.filter((event) => event.localDate === day.date)}
          isToday={day.date === today}
        />
      ))}
    </Screen>
  );
}
