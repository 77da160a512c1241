import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { formatScansLeft } from '@/components/meals/useScansLeft';
import { Button, StatusView } from '@/components/ui';
import { navigateBack } from '@/navigation';

export function ScanLimitPrompt(): ReactElement {
  return (
    <StatusView
      art="camera-lock-outline"
      title={formatScansLeft(0)}
      message="Keep fueling. Your free scans are back at midnight, and Pro scores every meal."
    >
      <Button title="Go Pro for unlimited scans" onPress={() => router.navigate('/paywall')} />
      <Button title="Not now" variant="text" onPress={navigateBack} />
    </StatusView>
  );
}
