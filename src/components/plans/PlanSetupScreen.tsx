import type { ReactElement, ReactNode } from 'react';

import { OfflineBanner } from '@/components/sync/SyncBanners';
import { Banner, Button, Screen } from '@/components/ui';
import { formatError } from '@/format';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { usePlayerState, useProfile } from '@/store/hooks';

import type { PlanBuildState } from './usePlanBuild';

interface PlanSetupScreenProps {
  title: string;
  build: PlanBuildState;
  isRebuild: boolean;
  hasUnsavedChanges: boolean;
  /** Replaces the form for a free player. */
  preview: ReactNode;
  /** Replaces the form from the start of a build until the screen closes or the build fails. */
  progress: ReactNode;
  onSubmit(): void;
  /** The form's fields. */
  children: ReactNode;
}

export function PlanSetupScreen({
  title,
  build,
  isRebuild,
  hasUnsavedChanges,
  preview,
  progress,
  onSubmit,
  children,
}: PlanSetupScreenProps): ReactElement {
  const { isPro } = useProfile();
  const isOffline = usePlayerState((state) => state.isOffline);
  const isBuilding = build.status === 'pending' || build.status === 'success';
  useDiscardGuard(hasUnsavedChanges && !isBuilding);

  if (!isPro) return <Screen title={title}>{preview}</Screen>;
  if (isBuilding) return <Screen title={title}>{progress}</Screen>;
  return (
    <Screen
      title={title}
      footer={
        <>
          <OfflineBanner message="Connect to build your week." />
          {build.error && !isOffline && <Banner tone="error" message={formatError(build.error)} />}
          <Button title={isRebuild ? 'Rebuild my week' : 'Build my week'} onPress={onSubmit} />
        </>
      }
    >
      {children}
    </Screen>
  );
}
