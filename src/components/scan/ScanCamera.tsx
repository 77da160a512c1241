import { useCameraPermissions } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';

import { Screen, showErrorToast } from '@/components/ui';
import { useForegroundListener } from '@/hooks/useForegroundListener';

import { CameraAccessView } from './CameraAccessView';
import type { Photo } from './encodeMealPhoto';
import { Viewfinder } from './Viewfinder';

interface ScanCameraProps {
  scansLeft: number | null;
  isBusy: boolean;
  /** `getPhoto` resolves with undefined when the player cancels. */
  onScan(getPhoto: () => Promise<Photo | undefined>): void;
}

/** The system's photo picker runs outside the app and needs no permission. */
async function pickGalleryPhoto(): Promise<Photo | undefined> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  return assets?.[0];
}

/** Shows the viewfinder when the camera is usable, and the other ways to log a meal when it is not. */
export function ScanCamera({ scansLeft, isBusy, onScan }: ScanCameraProps): ReactElement | null {
  const [permission, requestPermission, refreshPermission] = useCameraPermissions();
  const [hasRequestedPermission, setHasRequestedPermission] = useState(false);
  const [hasMountError, setHasMountError] = useState(false);

  useForegroundListener(() => refreshPermission().catch(showErrorToast));

  async function startCamera(): Promise<void> {
    await requestPermission().catch(showErrorToast);
    setHasRequestedPermission(true);
    setHasMountError(false);
  }

  if (!permission) return null;
  const sharedProps = { scansLeft, isBusy, onOpenGallery: () => onScan(pickGalleryPhoto) };
  if (permission.granted && !hasMountError) {
    return <Viewfinder {...sharedProps} onCapture={onScan} onMountError={() => setHasMountError(true)} />;
  }

  // Android reports an expired one-time grant as denied, and it can still show the system prompt.
  const canPrompt = permission.status === 'undetermined' || (Platform.OS === 'android' && permission.canAskAgain);
  const permissionStatus = canPrompt && !hasRequestedPermission ? 'undetermined' : 'denied';
  return (
    <Screen title="Scan">
      <CameraAccessView
        {...sharedProps}
        status={permission.granted ? 'unavailable' : permissionStatus}
        onStartCamera={startCamera}
      />
    </Screen>
  );
}
