import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactElement, useRef } from 'react';

import { useScansLeft } from '@/components/meals/useScansLeft';
import { encodeMealPhoto, type Photo } from '@/components/scan/encodeMealPhoto';
import { ScanCamera } from '@/components/scan/ScanCamera';
import { ScanLimitPrompt } from '@/components/scan/ScanLimitPrompt';
import { Screen, showErrorToast } from '@/components/ui';
import { queueScan } from '@/store/actions/meals';
import { usePlayerStore } from '@/store/hooks';

export default function ScanRoute(): ReactElement {
  const store = usePlayerStore();
  const scansLeft = useScansLeft();
  // A double tap can arrive before `isBusy` has disabled the shutter.
  const isScanRunning = useRef(false);
  const scan = useMutation({
    async mutationFn(getPhoto: () => Promise<Photo | undefined>) {
      const photo = await getPhoto();
      return photo ? queueScan(store, await encodeMealPhoto(photo)) : null;
    },
    onError: showErrorToast,
    onSettled() {
      isScanRunning.current = false;
    },
    gcTime: 0,
  });
  // Stays true until this screen is replaced, so that the last free scan does not flash the limit prompt.
  const isBusy = scan.isPending || Boolean(scan.data);

  function startScan(getPhoto: () => Promise<Photo | undefined>): void {
    if (isScanRunning.current) return;
    isScanRunning.current = true;
    scan.mutate(getPhoto, { onSuccess: (mealId) => mealId && router.replace(`/meals/${mealId}`) });
  }

  if (scansLeft === 0 && !isBusy) {
    return (
      <Screen title="Scan">
        <ScanLimitPrompt />
      </Screen>
    );
  }
  return <ScanCamera scansLeft={scansLeft} isBusy={isBusy} onScan={startScan} />;
}
