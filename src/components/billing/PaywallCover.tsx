import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { Text } from '@/components/ui';
import { createStyleHook, SPACING, useColors } from '@/theme';

const BALL_SIZE = 170;

export function PaywallCover({ title, message }: { title: string; message: string }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.cover}>
      <View aria-hidden style={styles.ball}>
        <Svg viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
          <Circle cx={50} cy={50} r={48} fill={colors.brandArt} />
          <G fill="none" stroke={colors.slateFill} strokeWidth={2.5} transform="rotate(-24 50 50)">
            <Path d="M50 1v98M1 50h98M15 15a50 50 0 0 1 0 70M85 15a50 50 0 0 0 0 70" />
          </G>
        </Svg>
      </View>
      <Text role="heading" aria-level={2} variant="title" color="onFill">
        {title}
      </Text>
      <Text color="onFill">{message}</Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  cover: {
    gap: 4,
    padding: SPACING.inset,
    paddingVertical: 28,
    paddingRight: 112,
    overflow: 'hidden',
    backgroundColor: colors.slateFill,
  },
  ball: { position: 'absolute', right: -66, top: 14, width: BALL_SIZE, height: BALL_SIZE },
}));
