import { BODY_REGION_LABELS, type BodyRegion } from '@hoopfed/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Body, { type Slug } from 'react-native-body-highlighter';
import { z } from 'zod';

import { Badge, Card, GroupLabel, IconButton, Row } from '@/components/ui';
import { SPACING, useColors } from '@/theme';

import { useStoredValue } from '@/hooks/useStoredValue';

/** Lists every part of the figure, because a part without an explicit color is drawn in the library's dark gray. */
const REGIONS_BY_SLUG: Record<Slug, BodyRegion | null> = {
  calves: 'calves',
  quadriceps: 'quads',
  hamstring: 'hamstrings',
  gluteal: 'glutes',
  abs: 'core',
  obliques: 'core',
  'lower-back': 'core',
  deltoids: 'shoulders',
  biceps: 'arms',
  triceps: 'arms',
  forearm: 'forearms',
  chest: 'cardio',
  adductors: null,
  ankles: null,
  feet: null,
  hair: null,
  hands: null,
  head: null,
  knees: null,
  neck: null,
  tibialis: null,
  trapezius: null,
  'upper-back': null,
};
const SLUGS = Object.keys(REGIONS_BY_SLUG) as Slug[];
const SIDES = ['front', 'back'] as const;
/** This many of the most loaded regions get the full color. */
const PRIMARY_REGION_COUNT = 2;
const FIGURE_SCALE = 0.56;
const figureSchema = z.enum(['male', 'female']).catch('male');

/** `regions` are ordered from the most to the least loaded. Memoized, because the figures have many paths. */
export const BodyMap = memo(function BodyMap({ regions }: { regions: BodyRegion[] }): ReactElement {
  const colors = useColors();
  const [figure, setFigure] = useStoredValue('training/figure', figureSchema);
  const otherFigure = figure === 'female' ? 'male' : 'female';
  const primaryRegions = regions.slice(0, PRIMARY_REGION_COUNT);

  function getRegionColor(region: BodyRegion | null): string {
    if (!region || !regions.includes(region)) return colors.outline;
    return primaryRegions.includes(region) ? colors.brandFill : `${colors.brandArt}8C`;
  }
  const bodyParts = SLUGS.map((slug) => ({ slug, color: getRegionColor(REGIONS_BY_SLUG[slug]) }));

  return (
    <>
      <GroupLabel text="What it trains" />
      <Card>
        <Row
          accessible
          role="img"
          aria-label={`Body map: ${regions.map((region) => BODY_REGION_LABELS[region]).join(', ')}`}
          style={styles.map}
        >
          <Row aria-hidden gap={0} style={styles.figures}>
            {SIDES.map((side) => (
              <Body key={side} side={side} gender={figure} data={bodyParts} scale={FIGURE_SCALE} border="none" />
            ))}
          </Row>
          <View style={styles.badges}>
            {regions.map((region) => (
              <Badge
                key={region}
                text={BODY_REGION_LABELS[region]}
                tone={primaryRegions.includes(region) ? 'brand' : 'muted'}
              />
            ))}
          </View>
        </Row>
        <View style={styles.figureToggle}>
          <IconButton
            icon="human-male-female"
            label={`Show ${otherFigure} figure`}
            color="muted"
            onPress={() => setFigure(otherFigure)}
          />
        </View>
      </Card>
    </>
  );
});

const styles = StyleSheet.create({
  map: { flexWrap: 'wrap', justifyContent: 'space-evenly', rowGap: SPACING.gap },
  figures: { pointerEvents: 'none' },
  figureToggle: { position: 'absolute', right: 0, bottom: 0 },
  badges: { alignItems: 'flex-start', gap: 6 },
});
