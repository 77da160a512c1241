import type { ReactElement } from 'react';

import { RejectedEntryCard } from '@/components/sync/RejectedEntryCard';
import { Button, Screen, StatusView } from '@/components/ui';
import { navigateBack } from '@/navigation';
import { useRejectedEntries } from '@/store/hooks';

export default function SyncIssuesRoute(): ReactElement {
  const entries = useRejectedEntries();
  return (
    <Screen title="Couldn’t sync">
      {entries.map((entry) => (
        <RejectedEntryCard key={entry.sequence} entry={entry} />
      ))}
      {entries.length === 0 && (
        <StatusView art="cloud-check-outline" title="All clear" message="Nothing here needs your attention.">
          <Button title="Done" onPress={navigateBack} />
        </StatusView>
      )}
    </Screen>
  );
}
