import type { MealItem } from '@hoopfed/core';
import { Fragment, type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import Svg, { Circle, Line } from 'react-native-svg';

import { Text, Touchable } from '@/components/ui';
import { createStyleHook, TOUCH_TARGET_SIZE, useColors } from '@/theme';

import { getAnchorPoint, getCenterPoint, layOutLabels, type Rect, type Size } from './photoLayout';

const STAGGER_DELAY_MS = 70;

interface PhotoLabelsProps {
  items: MealItem[];
  frame: Size;
  photo: Rect;
  onSelect(index: number): void;
}

/** Names the items on the photo. A label that had to move away from its food is joined to it by a line. */
export function PhotoLabels({ items, frame, photo, onSelect }: PhotoLabelsProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [sizesByText, setSizesByText] = useState<Record<string, Size | undefined>>({});

  const labels = items.flatMap(({ name, isUncertain, labelPosition }, index) =>
    labelPosition ? { index, text: isUncertain ? `${name}?` : name, anchor: getAnchorPoint(labelPosition, photo) } : [],
  );
  const measuredLabels = labels.flatMap((label) => {
    const size = sizesByText[label.text];
    return size ? { ...label, size } : [];
  });
  const positionedLabels = layOutLabels(measuredLabels, frame).flatMap((rect, labelIndex) =>
    rect ? { ...measuredLabels[labelIndex], rect } : [],
  );

  function storeSize(text: string, { nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A fractional width that is rounded down would truncate the text.
    const size = { width: Math.ceil(layout.width) + 1, height: Math.ceil(layout.height) };
    if (layout.width > 0) setSizesByText((sizes) => ({ ...sizes, [text]: size }));
  }

  return (
    <>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.measurementLayer]}>
        {labels.map(({ index, text }) => (
          <View
            key={`${index}/${text}`}
            onLayout={(event) => storeSize(text, event)}
            style={[styles.target, styles.positioned]}
          >
            <LabelPill text={text} />
          </View>
        ))}
      </View>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg {...frame}>
          {positionedLabels.map(({ index, anchor, rect }) => (
            <Fragment key={index}>
              <Line
                x1={anchor.x}
                y1={anchor.y}
                x2={getCenterPoint(rect).x}
                y2={getCenterPoint(rect).y}
                stroke={colors.onFill}
                strokeWidth={2}
              />
              <Circle
                cx={anchor.x}
                cy={anchor.y}
                r={4.5}
                fill={colors.brandArt}
                stroke={colors.onFill}
                strokeWidth={2}
              />
            </Fragment>
          ))}
        </Svg>
      </View>
      {positionedLabels.map(({ index, text, rect }) => (
        <View key={index} style={[styles.positioned, { left: rect.x, top: rect.y, width: rect.width }]}>
          <Animated.View entering={ZoomIn.duration(220).delay(index * STAGGER_DELAY_MS)}>
            <Touchable aria-label={`${text} on the photo`} onPress={() => onSelect(index)} style={styles.target}>
              <LabelPill text={text} />
            </Touchable>
          </Animated.View>
        </View>
      ))}
    </>
  );
}

function LabelPill({ text }: { text: string }): ReactElement {
  return (
    <View style={useStyles().pill}>
      <Text variant="captionStrong" color="onFill" numberOfLines={1} maxFontSizeMultiplier={1.4}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  measurementLayer: { opacity: 0, pointerEvents: 'none' },
  positioned: { position: 'absolute' },
  target: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: 200,
    paddingHorizontal: 2,
    justifyContent: 'center',
  },
  pill: {
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    borderWidth: 1.5,
    borderColor: colors.onFill,
    backgroundColor: colors.slateFill,
  },
}));
