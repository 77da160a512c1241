import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatScansLeft } from '@/components/meals/useScansLeft';
import { Badge, Button, showErrorToast, StatusView } from '@/components/ui';
import { useServices } from '@/services/services';

const STATUS_CONTENT = {
  undetermined: {
    art: 'camera-outline',
    title: 'One photo scores your meal',
    message: 'Hoopfed uses the camera only to photograph your plate. Other players never see your photos.',
  },
  denied: {
    art: 'camera-off-outline',
    title: 'Camera access is off',
    message: 'Pick a photo from your gallery, or allow the camera in Settings.',
  },
  unavailable: {
    art: 'camera-off-outline',
    title: 'The camera didn’t start',
    message: 'Another app may be using it. Try again, or pick a photo from your gallery.',
  },
} as const;

interface CameraAccessViewProps {
  status: keyof typeof STATUS_CONTENT;
  scansLeft: number | null;
  isBusy: boolean;
  onStartCamera(): void;
  onOpenGallery(): void;
}

/** Shown instead of the camera before its permission is requested, after a denial and after a failed start. */
export function CameraAccessView({
  status,
  scansLeft,
  isBusy,
  onStartCamera,
  onOpenGallery,
}: CameraAccessViewProps): ReactElement {
  const services = useServices();
  return (
    <StatusView {...STATUS_CONTENT[status]}>
      {scansLeft !== null && (
        <View style={styles.badge}>
          <Badge text={formatScansLeft(scansLeft)} />
        </View>
      )}
      {status !== 'denied' && (
        <Button
          title={status === 'unavailable' ? 'Try again' : 'Use the camera'}
          icon="camera"
          onPress={onStartCamera}
        />
      )}
      <Button
        title="Choose from gallery"
        icon="image-outline"
        variant={status === 'denied' ? 'primary' : 'secondary'}
        isLoading={isBusy}
        onPress={onOpenGallery}
      />
      {status === 'denied' && (
        <Button
          title="Open Settings"
          icon="cog-outline"
          variant="secondary"
          onPress={() => services.openSystemSettings().catch(showErrorToast)}
        />
      )}
      <Button title="Type it in" variant="text" onPress={() => router.replace('/meals/new')} />
    </StatusView>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', marginBottom: 4 },
});
