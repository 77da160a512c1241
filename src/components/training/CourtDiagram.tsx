import { type CourtPoint, type DiagramPath, type DrillDiagram, HALF_COURT_FT } from '@hoopfed/core';
import { compact, uniq } from 'es-toolkit';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Polygon, Polyline, Text as SvgText } from 'react-native-svg';

import { Card, Row, Text } from '@/components/ui';
import { formatCount } from '@/format';
import { FONTS, RADIUS, SPACING, useColors } from '@/theme';

import { CourtFloor } from './CourtFloor';
import { buildMovementShape, getVisibleLength } from './diagramGeometry';

const PATH_LABELS: Record<DiagramPath['kind'], string> = {
  dribble: 'Dribble',
  run: 'Run',
  slide: 'Slide',
  shot: 'Shot',
};
/** The sample of a path in the legend. */
const LEGEND_POINTS: CourtPoint[] = [
  [1, 1.7],
  [7.4, 1.7],
];
/** Android lays out very small font sizes incorrectly, so spot numbers are drawn large and scaled down. */
const NUMBER_SCALE = 0.1;

/** Memoized, so that completing a drill does not redraw the court. */
export const CourtDiagram = memo(function CourtDiagram({ diagram }: { diagram: DrillDiagram }): ReactElement {
  const { spots, cones, paths } = diagram;
  const visibleLength = getVisibleLength(diagram);
  const pathKinds = uniq(paths.map((path) => path.kind));
  const description = compact([
    spots.length > 1 && formatCount(spots.length, 'spot'),
    cones.length > 0 && formatCount(cones.length, 'cone'),
    ...pathKinds.map((kind) => PATH_LABELS[kind].toLowerCase()),
  ]).join(', ');

  return (
    <Card style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={`Half-court diagram: ${description}`}
        style={[styles.court, { aspectRatio: HALF_COURT_FT.width / visibleLength }]}
      >
        <Svg width="100%" height="100%" viewBox={`0 0 ${HALF_COURT_FT.width} ${visibleLength}`}>
          <CourtFloor />
          {paths.map((path, index) => (
            <PathMark key={index} path={path} />
          ))}
          {cones.map((point, index) => (
            <ConeMark key={index} point={point} />
          ))}
          {spots.map((point, index) => (
            <SpotMark key={index} point={point} spotNumber={spots.length > 1 ? index + 1 : undefined} />
          ))}
        </Svg>
      </View>
      <Row aria-hidden gap={SPACING.gap} style={styles.legend}>
        <LegendItem label={spots.length > 1 ? 'Spots' : 'Start'}>
          <SpotMark point={[1.7, 1.7]} />
        </LegendItem>
        {cones.length > 0 && (
          <LegendItem label="Cone">
            <ConeMark point={[1.7, 1.8]} />
          </LegendItem>
        )}
        {pathKinds.map((kind) => (
          <LegendItem key={kind} label={PATH_LABELS[kind]} isWide>
            <PathMark path={{ kind, points: LEGEND_POINTS }} />
          </LegendItem>
        ))}
      </Row>
    </Card>
  );
});

function PathMark({ path }: { path: DiagramPath }): ReactElement {
  const colors = useColors();
  if (path.kind === 'shot') {
    const [[x, y]] = path.points;
    return (
      <>
        <Polyline
          points={path.points.join(' ')}
          fill="none"
          stroke={colors.brandFill}
          strokeWidth={0.36}
          strokeDasharray="0.9 0.7"
        />
        <Circle cx={x} cy={y} r={0.9} fill={colors.brandFill} />
      </>
    );
  }
  const { linePoints, arrowPoints } = buildMovementShape(path);
  const isSlide = path.kind === 'slide';
  const color = isSlide ? colors.water : colors.ink;
  return (
    <>
      <Polyline
        points={linePoints}
        fill="none"
        stroke={color}
        strokeWidth={isSlide ? 0.6 : 0.38}
        strokeDasharray={isSlide ? '0.1 1' : undefined}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Polygon points={arrowPoints} fill={color} />
    </>
  );
}

function ConeMark({ point: [x, y] }: { point: CourtPoint }): ReactElement {
  return <Path d={`M${x} ${y}m-0.2 -1.4h0.4l0.7 2.1h0.4v0.45h-2.6v-0.45h0.4z`} fill={useColors().brand} />;
}

function SpotMark({ point: [x, y], spotNumber }: { point: CourtPoint; spotNumber?: number }): ReactElement {
  const colors = useColors();
  return (
    <G transform={`translate(${x} ${y}) scale(${NUMBER_SCALE})`}>
      <Circle r={15} fill={colors.ink} />
      {spotNumber === undefined ? (
        <Circle r={5} fill={colors.card} />
      ) : (
        <SvgText y={7} fill={colors.card} fontFamily={FONTS.bold} fontSize={20} textAnchor="middle">
          {spotNumber}
        </SvgText>
      )}
    </G>
  );
}

function LegendItem({
  label,
  isWide,
  children,
}: {
  label: string;
  isWide?: boolean;
  children: ReactNode;
}): ReactElement {
  return (
    <Row gap={4}>
      <Svg width={isWide ? 32 : 16} height={16} viewBox={isWide ? '0 0 6.8 3.4' : '0 0 3.4 3.4'}>
        {children}
      </Svg>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  court: { width: '100%', overflow: 'hidden', borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  legend: { flexWrap: 'wrap', justifyContent: 'center', padding: 6 },
});
