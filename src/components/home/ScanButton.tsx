import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui';

const BUTTON_HEIGHT = 56;

export function ScanButton(): ReactElement {
  return <Button title="Scan" icon="camera" onPress={() => router.navigate('/scan')} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 22,
    borderRadius: BUTTON_HEIGHT / 2,
    boxShadow: '0 4px 12px rgba(15, 23, 32, 0.3)',
  },
});
