import type { ReactElement } from 'react';

import { Button, type IconName, Screen, StatusView } from '@/components/ui';
import { navigateBack } from '@/navigation';
import { usePlayerState } from '@/store/hooks';

const BACK_ACTION = { title: 'Go back', onPress: navigateBack };

interface MissingRecordScreenProps {
  title: string;
  /** Shown while the stored history, which may contain the record, is loading. */
  loadingStatus: { art: IconName; title: string };
  missingStatus: { art: IconName; title: string; message: string };
  action?: { title: string; onPress(): void };
}

/** Replaces the screen of a record that is not in the local store. */
export function MissingRecordScreen({
  title,
  loadingStatus,
  missingStatus,
  action = BACK_ACTION,
}: MissingRecordScreenProps): ReactElement {
  const isHistoryLoaded = usePlayerState((state) => state.isHistoryLoaded);
  return (
    <Screen title={title}>
      {isHistoryLoaded ? (
        <StatusView {...missingStatus}>
          <Button {...action} />
        </StatusView>
      ) : (
        <StatusView {...loadingStatus} isLoading />
      )}
    </Screen>
  );
}
