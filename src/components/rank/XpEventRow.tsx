import { formatMealTitle, type XpEvent } from '@hoopfed/core';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';

import { formatGameTitle } from '@/components/games/gameText';
import { IconTile, RowCard, Text } from '@/components/ui';
import { formatTime } from '@/format';
import { useServices } from '@/services/services';
import { usePlayerState } from '@/store/hooks';
import type { RecordSet } from '@/store/recordSet';

import { XP_SOURCE_DISPLAY } from './xpSources';

function findSourceName({ source, sourceId }: XpEvent, records: RecordSet): string | undefined {
  switch (source) {
    case 'meal': {
      const meal = records.meals.get(sourceId);
      return meal && formatMealTitle(meal);
    }
    case 'drill':
      return records.drills.get(sourceId)?.name;
    case 'game': {
      const game = records.gameLogs.get(sourceId);
      return game && formatGameTitle(game);
    }
  }
}

export function XpEventRow({ event }: { event: XpEvent }): ReactElement {
  const { clock } = useServices();
  const sourceName = usePlayerState((state) => findSourceName(event, state.view.records));
  const { title, icon, tone } = XP_SOURCE_DISPLAY[event.source];
  return (
    <RowCard
      title={sourceName ?? title}
      subtitle={compact([sourceName && title, formatTime(event.at, clock.getTimeZone())]).join(' · ')}
      leading={<IconTile name={icon} tone={tone} />}
      trailing={
        <Text variant="heading" color={tone}>
          +{event.points} XP
        </Text>
      }
    />
  );
}
