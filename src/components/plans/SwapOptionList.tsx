import { type QueryKey, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button, ListGroup, StatusView } from '@/components/ui';
import { formatError } from '@/format';

interface SwapOptionListProps<Option> {
  queryKey: QueryKey;
  fetchOptions(): Promise<Option[]>;
  /** Names the options in the loading and error states, such as "drills". */
  pluralNoun: string;
  emptyMessage: string;
  /** Returns a `ListRow` with a key. */
  renderOption(option: Option): ReactElement;
}

/** Loads and lists the replacements for a drill or a planned meal. */
export function SwapOptionList<Option>({
  queryKey,
  fetchOptions,
  pluralNoun,
  emptyMessage,
  renderOption,
}: SwapOptionListProps<Option>): ReactElement {
  // The options depend on the rest of the week, so they are not cached.
  const query = useQuery({ queryKey, queryFn: fetchOptions, gcTime: 0 });

  if (query.isPending) return <StatusView art="swap-horizontal" title={`Finding ${pluralNoun} that fit`} isLoading />;
  if (query.isError) {
    return (
      <StatusView
        art="cloud-off-outline"
        title={`Couldn’t load other ${pluralNoun}`}
        message={formatError(query.error)}
      >
        <Button title="Try again" onPress={() => void query.refetch()} />
      </StatusView>
    );
  }
  if (query.data.length === 0) {
    return <StatusView art="swap-horizontal" title="Nothing else fits here" message={emptyMessage} />;
  }
  return <ListGroup>{query.data.map(renderOption)}</ListGroup>;
}
