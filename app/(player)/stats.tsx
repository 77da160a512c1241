import { formatSeason, getSeason, getSeasonStats, listSeasons, XP_POINTS } from '@hoopfed/core';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';

import { SeasonOverview } from '@/components/games/SeasonOverview';
import { SeasonPicker } from '@/components/games/SeasonPicker';
import { Button, Screen, StatusView } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { usePlayerState, useRecords } from '@/store/hooks';

/** Shows the season in the `season` parameter, or else the latest one with a game. */
export default function StatsRoute(): ReactElement {
  const params = useLocalSearchParams<{ season?: string }>();
  const games = useRecords('gameLogs');
  const isHistoryLoaded = usePlayerState((state) => state.isHistoryLoaded);
  const currentSeason = getSeason(useToday());
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const season = Number(params.season) || (listSeasons(games).at(0) ?? currentSeason);
  const stats = useMemo(() => getSeasonStats(games, season), [games, season]);

  function selectSeason(selectedSeason: number): void {
    setIsPickerOpen(false);
    router.setParams({ season: selectedSeason });
  }

  function renderSeason(): ReactElement {
    if (!isHistoryLoaded) return <StatusView art="chart-box" title="Loading your season" isLoading />;
    if (stats) return <SeasonOverview key={season} stats={stats} />;
    return (
      <StatusView
        art="chart-box"
        title={`No games yet in ${formatSeason(season)}`}
        message={`Log a box score to get a Stat Card you can share. Each game earns ${XP_POINTS.game} XP.`}
      >
        <Button title="Log a game" icon="plus" onPress={() => router.push('/games/new')} />
      </StatusView>
    );
  }

  return (
    <Screen
      title="Stat Card"
      isScrollable={stats === null}
      actions={[{ icon: 'calendar-range', label: 'Pick a season', onPress: () => setIsPickerOpen(true) }]}
    >
      {renderSeason()}
      {isPickerOpen && (
        <SeasonPicker
          games={games}
          selectedSeason={season}
          onSelect={selectSeason}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
