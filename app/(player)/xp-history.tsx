import { getLocalDate, type LocalDate, type XpEvent } from '@hoopfed/core';
import { orderBy } from 'es-toolkit';
import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { type ListRenderItemInfo, StyleSheet, View } from 'react-native';

import { XpEventRow } from '@/components/rank/XpEventRow';
import { XpSummary } from '@/components/rank/XpSummary';
import { Button, GroupLabel, RefreshableList, Screen, StatusView } from '@/components/ui';
import { formatDate, formatRelativeDate } from '@/format';
import { useToday } from '@/hooks/useClock';
import { useServices } from '@/services/services';
import { usePlayerState, usePlayerStore, useRecords } from '@/store/hooks';
import { SPACING } from '@/theme';

function formatDayHeading(date: LocalDate, today: LocalDate): string {
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return isThisYear ? formatRelativeDate(date, today) : formatDate(date, 'EEE, MMM d, yyyy');
}

export default function XpHistoryRoute(): ReactElement {
  const store = usePlayerStore();
  const today = useToday();
  const timeZone = useServices().clock.getTimeZone();
  const isHistoryLoaded = usePlayerState((state) => state.isHistoryLoaded);
  const unorderedEvents = useRecords('xpEvents');
  const events = useMemo(() => orderBy(unorderedEvents, ['at', 'id'], ['desc']), [unorderedEvents]);

  function renderEvent({ item: event, index }: ListRenderItemInfo<XpEvent>): ReactElement {
    const date = getLocalDate(event.at, timeZone);
    const isFirstOfDay = index === 0 || getLocalDate(events[index - 1].at, timeZone) !== date;
    return (
      <View style={styles.item}>
        {isFirstOfDay && <GroupLabel text={formatDayHeading(date, today)} />}
        <XpEventRow event={event} />
      </View>
    );
  }

  return (
    <Screen title="XP history" isScrollable={false}>
      {isHistoryLoaded ? (
        <RefreshableList
          data={events}
          keyExtractor={(event) => event.id}
          renderItem={renderEvent}
          onRefresh={() => store.sync()}
          ListHeaderComponent={<XpSummary events={events} />}
          ListEmptyComponent={
            <StatusView
              art="lightning-bolt"
              title="No XP yet"
              message="Rank is earned, never granted. Your next meal gets you started."
            >
              <Button title="Scan a meal" icon="camera" onPress={() => router.push('/scan')} />
            </StatusView>
          }
        />
      ) : (
        <StatusView art="lightning-bolt" title="Loading your XP" isLoading />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { gap: SPACING.gap },
});
