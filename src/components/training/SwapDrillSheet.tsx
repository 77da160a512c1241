import type { Drill, DrillSwapOption } from '@hoopfed/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { SwapOptionList } from '@/components/plans/SwapOptionList';
import { ListRow, Sheet, showErrorToast, showToast, StatusView } from '@/components/ui';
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

  function renderOption(option: DrillSwapOption): ReactElement {
    return (
      <ListRow
        key={option.libraryId}
        title={option.name}
        subtitle={`${formatDose(option)}\n${option.instructions}`}
        onPress={() => swap.mutate(option)}
      />
    );
  }

  return (
    <Sheet title="Swap this drill" onClose={onClose}>
      {swap.isPending ? (
        <StatusView art="swap-horizontal" title="Swapping your drill" isLoading />
      ) : (
        <SwapOptionList
          queryKey={['drillSwaps', drill.id]}
          fetchOptions={() => fetchDrillSwaps(store, drill.id)}
          pluralNoun="drills"
          emptyMessage="No other drill does this job in this session. Try its easier or harder form."
          renderOption={renderOption}
        />
      )}
    </Sheet>
  );
}
