import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useColors } from '@/theme';

import { Icon, type IconName } from './Icon';

const WIDTH = 208;
const HEIGHT = 120;

/** A full court seen from above, with `icon` in its center circle. */
export function CourtVignette({ icon }: { icon: IconName }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Rect width={WIDTH} height={HEIGHT} rx={16} fill={colors.brandTint} />
        <G fill="none" stroke={colors.brandArt} strokeOpacity={0.45} strokeWidth={2}>
          <Rect x={8} y={8} width={192} height={104} rx={9} />
          <Path d="M104 8v104M8 45h32v30H8M200 45h-32v30h32M40 49a11 11 0 0 1 0 22M168 49a11 11 0 0 0 0 22M8 18h12a42 42 0 0 1 0 84H8M200 18h-12a42 42 0 0 0 0 84h12" />
          <Circle cx={18} cy={60} r={3.5} />
          <Circle cx={190} cy={60} r={3.5} />
        </G>
        <Circle cx={104} cy={60} r={32} fill={colors.brandFill} stroke={colors.brandTint} strokeWidth={4} />
      </Svg>
      <Icon name={icon} color="onFill" size={32} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: WIDTH, height: HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
