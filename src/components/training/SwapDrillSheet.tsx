import type { Drill, DrillSwapOption } from '@hoopfed/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button, ListGroup, ListRow, Sheet, showErrorToast, showToast, StatusView } from '@/components/ui';
import { formatError } from '@/format';
import { fetchDrillSwaps, requestDrillSwap } from '@/store/actions/training';
import { usePlayerStore } from '@/store/hooks';

import { formatDose } from './drillText';

export function SwapDrillSheet({ drill, onClose }: { drill: Drill; onClose(): void }): ReactElement {
  const store = usePlayerStore();
  const swap = useMutation({
    mutationFn: (option: DrillSwapOption) => requestDrillSwap(store, drill.id, option.libraryId),
    onSuccess: (_week, option) => {
      onClose();
      showToast(`Swapped in ${option.name}.`);
    },
    onError: showErrorToast,
  });

  return (
    <Sheet title="Swap this drill" onClose={onClose}>
      {swap.isPending ? (
        <StatusView art="swap-horizontal" title="Swapping your drill" isLoading />
      ) : (
        <SwapOptionList drillId={drill.id} onSelect={swap.mutate} />
      )}
    </Sheet>
  );
}

function SwapOptionList({
  drillId,
  onSelect,
}: {
  drillId: string;
  onSelect(option: DrillSwapOption): void;
}): ReactElement {
  const store = usePlayerStore();
  // The options depend on the rest of the week, so they are not cached.
  const optionsQuery = useQuery({
    queryKey: ['drillSwaps', drillId],
    queryFn: () => fetchDrillSwaps(store, drillId),
    gcTime: 0,
  });

  if (optionsQuery.isPending) return <StatusView art="swap-horizontal" title="Finding drills that fit" isLoading />;
  if (optionsQuery.isError) {
    return (
      <StatusView art="cloud-off-outline" title="Couldn’t load other drills" message={formatError(optionsQuery.error)}>
        <Button title="Try again" onPress={() => void optionsQuery.refetch()} />
      </StatusView>
    );
  }
  if (optionsQuery.data.length === 0) {
    return (
      <StatusView
        art="swap-horizontal"
        title="Nothing else fits here"
        message="No other drill does this job in this session. Try its easier or harder form."
      />
    );
  }
  return (
    <ListGroup>
      {optionsQuery.data.map((option) => (
        <ListRow
          key={option.libraryId}
          title={option.name}
          subtitle={`${formatDose(option)}\n${option.instructions}`}
          onPress={() => onSelect(option)}
        />
      ))}
    </ListGroup>
  );
}
