import type { ReactElement } from 'react';

import { CardReveal } from '@/components/rank/CardReveal';
import { usePlayerState } from '@/store/hooks';

import { OnboardingSteps } from './OnboardingSteps';

/** Shows the five steps until the account has a profile, and then reveals its card. */
export function OnboardingFlow({ onFinish }: { onFinish(): void }): ReactElement {
  const profile = usePlayerState((state) => state.view.profile);
  if (!profile) return <OnboardingSteps />;
  return (
    <CardReveal
      profile={profile}
      title="You’re on the roster"
      message="Every meal, drill and game earns XP and upgrades this card."
      buttonTitle="Let’s go"
      onContinue={onFinish}
    />
  );
}
