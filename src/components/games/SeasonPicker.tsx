import { formatSeason, type GameLog, getSeason, getSeasonStats, listSeasons } from '@hoopfed/core';
import { union } from 'es-toolkit';
import type { ReactElement } from 'react';

import { Icon, ListGroup, ListRow, Sheet, Text } from '@/components/ui';
import { formatCount } from '@/format';
import { useToday } from '@/hooks/useClock';

import { formatStat } from './gameText';

interface SeasonPickerProps {
  games: GameLog[];
  selectedSeason: number;
  onSelect(season: number): void;
  onClose(): void;
}

/** Lists the current season and every season that has a game. */
export function SeasonPicker({ games, selectedSeason, onSelect, onClose }: SeasonPickerProps): ReactElement {
  const seasons = union([getSeason(useToday())], listSeasons(games));
  return (
    <Sheet title="Pick a season" onClose={onClose}>
      <ListGroup>
        {seasons.map((season) => {
          const stats = getSeasonStats(games, season);
          const isSelected = season === selectedSeason;
          const title = `${formatSeason(season)} season`;
          const subtitle = stats
            ? `${formatCount(stats.games.length, 'game')} · ${formatStat(stats.averages.pts)} PPG`
            : 'No games yet';
          return (
            <ListRow
              key={season}
              title={title}
              subtitle={subtitle}
              label={`${title}, ${subtitle}${isSelected ? ', selected' : ''}`}
              trailing={
                isSelected ? (
                  <Icon name="radiobox-marked" color="brand" />
                ) : (
                  <Icon name="radiobox-blank" color="muted" />
                )
              }
              onPress={() => onSelect(season)}
            />
          );
        })}
      </ListGroup>
      <Text variant="caption" color="muted" align="center">
        A season runs from September 1 to August 31.
      </Text>
    </Sheet>
  );
}
