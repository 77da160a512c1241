import { DAYS_PER_WEEK, getDayIndex, type LocalDate, type TrainingPlan, type TrainingSession } from '@hoopfed/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { OfflineBanner } from '@/components/sync/SyncBanners';
import {
  DAY_LOAD_MARKERS,
  IconTile,
  ListGroup,
  ListRow,
  Sheet,
  showErrorToast,
  showToast,
  StatusView,
  Text,
} from '@/components/ui';
import { formatDate } from '@/format';
import { useToday } from '@/hooks/useClock';
import { useDayContexts } from '@/hooks/useDayContexts';
import { requestSessionMove } from '@/store/actions/training';
import { usePlayerStore } from '@/store/hooks';

interface MoveSessionSheetProps {
  plan: TrainingPlan;
  session: TrainingSession;
  onMoved(date: LocalDate): void;
  onClose(): void;
}

export function MoveSessionSheet({ plan, session, onMoved, onClose }: MoveSessionSheetProps): ReactElement {
  const store = usePlayerStore();
  const move = useMutation({
    mutationFn: (date: LocalDate) =>
      requestSessionMove(store, plan.id, { fromDayIndex: session.dayIndex, toDayIndex: getDayIndex(date) }),
    onSuccess: (_week, date) => {
      onMoved(date);
      showToast(`Moved to ${formatDate(date, 'EEEE')}.`);
    },
    onError: showErrorToast,
  });

  return (
    <Sheet title="Move this session" onClose={onClose}>
      <OfflineBanner message="Connect to move a session." />
      {move.isPending ? (
        <StatusView art="calendar-arrow-right" title="Moving your session" isLoading />
      ) : (
        <FreeDayList plan={plan} onSelect={move.mutate} />
      )}
    </Sheet>
  );
}

function FreeDayList({ plan, onSelect }: { plan: TrainingPlan; onSelect(date: LocalDate): void }): ReactElement {
  const today = useToday();
  const freeDays = useDayContexts(plan.weekStart, DAYS_PER_WEEK).filter(
    ({ date }, dayIndex) => date >= today && !plan.sessions.some((session) => session.dayIndex === dayIndex),
  );
  if (freeDays.length === 0) {
    return (
      <StatusView
        art="calendar-remove"
        title="No free day left"
        message="You can still do this session on any day of its week."
      />
    );
  }
  return (
    <>
      <ListGroup>
        {freeDays.map(({ date, load }) => (
          <ListRow
            key={date}
            title={formatDate(date, 'EEEE, MMM d')}
            subtitle={DAY_LOAD_MARKERS[load].label}
            leading={<IconTile name={DAY_LOAD_MARKERS[load].icon} tone={load === 'rest' ? 'muted' : 'brand'} />}
            onPress={() => onSelect(date)}
          />
        ))}
      </ListGroup>
      <Text variant="caption" color="muted" align="center">
        Next to a game or a hard day, the session gets lighter.
      </Text>
    </>
  );
}
