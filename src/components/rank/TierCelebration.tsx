import { TIERS } from '@hoopfed/core';
import { useIsMutating } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { Modal } from 'react-native';

import { showErrorToast, useOverlayStore } from '@/components/ui';
import { formatInteger } from '@/format';
import { markTierCelebrated, selectUncelebratedTier } from '@/store/actions/rank';
import { usePlayerState, usePlayerStore, useProfile } from '@/store/hooks';

import { CardReveal } from './CardReveal';

/** Screens without a form, a camera, a reveal or a timer. On any other screen the upgrade is deferred. */
const ALLOWED_PATHS = ['/', '/schedule', '/train', '/fuel', '/card', '/stats', '/xp-history', '/leaderboard'];
/** Lets a screen transition or a sheet dismissal finish. iOS cannot present a modal during either. */
const START_DELAY_MS = 700;

interface TierUpgrade {
  previousTier: number;
  tier: number;
}

function useCanInterrupt(): boolean {
  const isAllowedPath = ALLOWED_PATHS.includes(usePathname());
  const hasOverlay = useOverlayStore((state) => state.hostIds.length > 1 || state.confirmation !== null);
  // A pending mutation can have a system sheet open, as sharing does.
  const isMutating = useIsMutating() > 0;
  return isAllowedPath && !hasOverlay && !isMutating;
}

function getUpgradeMessage(tier: number): string {
  const nextTier = TIERS.at(tier + 1);
  if (!nextTier) return 'The top tier. You earned every point of it.';
  return `You earned a new card.\nNext up: ${nextTier.name} at ${formatInteger(nextTier.minimumXp)} XP.`;
}

/** Plays the card upgrade once for each newly earned tier. */
export function TierCelebration(): ReactElement | null {
  const store = usePlayerStore();
  const profile = useProfile();
  const dueTier = usePlayerState(selectUncelebratedTier);
  const canInterrupt = useCanInterrupt();
  // Kept after closing, so that a failed storage write does not replay the upgrade in a loop.
  const [lastUpgrade, setLastUpgrade] = useState<TierUpgrade | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const canStart = canInterrupt && !isOpen && dueTier !== lastUpgrade?.tier;

  useEffect(() => {
    if (dueTier === null || !canStart) return;
    const timer = setTimeout(() => {
      setLastUpgrade({ previousTier: store.getProfile().celebratedTier, tier: dueTier });
      setIsOpen(true);
      markTierCelebrated(store, dueTier).catch(showErrorToast);
    }, START_DELAY_MS);
    return () => clearTimeout(timer);
  }, [store, dueTier, canStart]);

  if (!isOpen || !lastUpgrade) return null;
  const { previousTier, tier } = lastUpgrade;
  const closeModal = (): void => setIsOpen(false);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label="Card upgrade"
      onRequestClose={closeModal}
    >
      <CardReveal
        profile={{ ...profile, tier }}
        previousTier={previousTier}
        title={`You made ${TIERS[tier].name}`}
        message={getUpgradeMessage(tier)}
        buttonTitle="Keep going"
        onContinue={closeModal}
      />
    </Modal>
  );
}
