import { showErrorToast } from '@/components/ui';
import { playSuccessHaptic } from '@/haptics';
import { completeDrill } from '@/store/actions/training';
import { usePlayerStore } from '@/store/hooks';

/** Returns a press handler that completes the drill, with a haptic on success and a toast on failure. */
export function useDrillCompletion(drillId: string): () => void {
  const store = usePlayerStore();
  return () => void completeDrill(store, drillId).then(playSuccessHaptic, showErrorToast);
}
