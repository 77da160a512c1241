import type { ScheduleEvent } from '@hoopfed/core';
import type { ReactElement } from 'react';

import { IconTile, ListGroup, ListRow, Sheet } from '@/components/ui';
import { formatCount, formatDate } from '@/format';

const ACTIONS = {
  save: { verb: 'Change', tone: 'brand' },
  delete: { verb: 'Delete', tone: 'error' },
} as const;

export type SeriesAction = keyof typeof ACTIONS;

interface SeriesScopeSheetProps {
  action: SeriesAction;
  /** The open event followed by the later events of its series. */
  events: ScheduleEvent[];
  onSelect(events: ScheduleEvent[]): void;
  onClose(): void;
}

/** Asks whether an action applies to one event or also to the later events of its series. */
export function SeriesScopeSheet({ action, events, onSelect, onClose }: SeriesScopeSheetProps): ReactElement {
  const { verb, tone } = ACTIONS[action];
  const [event] = events;
  const lastEvent = events[events.length - 1];

  function selectEvents(selectedEvents: ScheduleEvent[]): void {
    onClose();
    onSelect(selectedEvents);
  }

  return (
    <Sheet title={`This ${event.type} repeats`} onClose={onClose}>
      <ListGroup>
        <ListRow
          title={`${verb} only this one`}
          subtitle={formatDate(event.localDate)}
          leading={<IconTile name="calendar" tone={tone} />}
          onPress={() => selectEvents([event])}
        />
        <ListRow
          title={`${verb} this and later ones`}
          subtitle={`${formatCount(events.length, `weekly ${event.type}`)}, through ${formatDate(lastEvent.localDate)}`}
          leading={<IconTile name="calendar-multiple" tone={tone} />}
          onPress={() => selectEvents(events)}
        />
      </ListGroup>
    </Sheet>
  );
}
