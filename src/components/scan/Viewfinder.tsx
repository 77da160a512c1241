import { DomainError } from '@hoopfed/core';
import { CameraView } from 'expo-camera';
import { router } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatScansLeft } from '@/components/meals/useScansLeft';
import { Icon, IconButton, type IconName, Row, Text, Touchable } from '@/components/ui';
import { playTapHaptic } from '@/haptics';
import { navigateBack } from '@/navigation';
import { usePlayerState } from '@/store/hooks';
import { createStyleHook, SPACING, useColors } from '@/theme';

import type { Photo } from './encodeMealPhoto';
import { FramingGuide } from './FramingGuide';

/** iOS crops the photo to the preview, so the preview is never taller than the sensor's 4:3 frame. */
const MAX_PREVIEW_HEIGHT_RATIO = 4 / 3;
const SHUTTER_SIZE = 78;

interface ViewfinderProps {
  scansLeft: number | null;
  isBusy: boolean;
  onCapture(takePhoto: () => Promise<Photo | undefined>): void;
  onOpenGallery(): void;
  onMountError(): void;
}

export function Viewfinder({
  scansLeft,
  isBusy,
  onCapture,
  onOpenGallery,
  onMountError,
}: ViewfinderProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isOffline = usePlayerState((state) => state.isOffline);
  const cameraRef = useRef<CameraView>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  async function takePhoto(): Promise<Photo | undefined> {
    playTapHaptic();
    try {
      return await cameraRef.current?.takePictureAsync({ quality: 0.9, shutterSound: false });
    } catch {
      throw new DomainError('invalid_photo', 'The camera missed that one. Try again.');
    }
  }

  return (
    <View
      style={[styles.screen, { paddingTop: insets.top + SPACING.gap, paddingBottom: insets.bottom + SPACING.gutter }]}
    >
      <View style={[StyleSheet.absoluteFill, styles.backdrop]} />
      <Row style={styles.header}>
        <IconButton icon="close" label="Close" color="onFill" onPress={navigateBack} />
        <View style={styles.fill}>
          <Text role="heading" variant="heading" color="onFill" align="center">
            Scan
          </Text>
          {scansLeft !== null && (
            <Text variant="captionStrong" color="brandArt" align="center">
              {formatScansLeft(scansLeft)}
            </Text>
          )}
        </View>
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
          label={isTorchOn ? 'Turn the light off' : 'Turn the light on'}
          color="onFill"
          background={isTorchOn ? 'brandFill' : undefined}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </Row>
      <View style={styles.previewContainer}>
        <View style={[styles.preview, { maxHeight: width * MAX_PREVIEW_HEIGHT_RATIO }]}>
          <CameraView
            ref={cameraRef}
            facing="back"
            enableTorch={isTorchOn}
            onCameraReady={() => setIsCameraReady(true)}
            onMountError={onMountError}
            style={styles.fill}
          />
          <FramingGuide style={styles.guide} />
        </View>
        <Text variant="caption" color="onFill" align="center" maxFontSizeMultiplier={1.4} style={styles.hint}>
          {isOffline ? 'You’re offline. Snap it now and get the score later.' : 'Fit the whole plate in the frame.'}
        </Text>
      </View>
      <Row style={styles.controls}>
        <SideControl icon="image-outline" title="Gallery" disabled={isBusy} onPress={onOpenGallery} />
        <Touchable
          aria-label="Take photo"
          disabled={!isCameraReady || isBusy}
          onPress={() => onCapture(takePhoto)}
          style={styles.shutter}
        >
          <View style={styles.shutterCenter}>
            {isBusy ? (
              <ActivityIndicator aria-hidden color={colors.onFill} />
            ) : (
              <Icon name="basketball" color="onFill" size={40} />
            )}
          </View>
        </Touchable>
        <SideControl
          icon="pencil-outline"
          title="Type it in"
          disabled={isBusy}
          onPress={() => router.replace('/meals/new')}
        />
      </Row>
    </View>
  );
}

interface SideControlProps {
  icon: IconName;
  title: string;
  disabled: boolean;
  onPress(): void;
}

function SideControl({ icon, title, disabled, onPress }: SideControlProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable disabled={disabled} onPress={() => onPress()} style={styles.sideControl}>
      <View style={styles.sideIcon}>
        <Icon name={icon} color="onFill" size={24} />
      </View>
      <Text variant="captionStrong" color="onFill" align="center" maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, gap: SPACING.gap, backgroundColor: colors.slateFill },
  backdrop: { backgroundColor: colors.scrim },
  fill: { flex: 1 },
  header: { paddingHorizontal: SPACING.gap },
  previewContainer: { flex: 1, justifyContent: 'center', gap: SPACING.gutter },
  preview: { flex: 1, borderRadius: 28, overflow: 'hidden', backgroundColor: colors.slateFill },
  guide: { position: 'absolute', inset: 20 },
  hint: { paddingHorizontal: SPACING.inset },
  controls: { paddingHorizontal: SPACING.inset, paddingVertical: SPACING.gap },
  sideControl: { flex: 1, alignItems: 'center', gap: 4 },
  sideIcon: { padding: SPACING.gutter, borderRadius: 24, backgroundColor: `${colors.onFill}24` },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: 4,
    borderRadius: SHUTTER_SIZE / 2,
    borderWidth: 4,
    borderColor: colors.onFill,
  },
  shutterCenter: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SHUTTER_SIZE / 2,
    backgroundColor: colors.brandFill,
  },
}));
