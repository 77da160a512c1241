import type { SeasonStats } from '@hoopfed/core';
import { range } from 'es-toolkit';
import { type ReactElement, use } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { CARD_LINE_COLOR } from '@/components/rank/art/palettes';
import { CardScaleContext } from '@/components/rank/CardText';

import { SEASON_CARD_LAYOUT } from './SeasonCardBackground';

const WIDTH = SEASON_CARD_LAYOUT.width - 2 * SEASON_CARD_LAYOUT.padding;
const HEIGHT = 38;
const MIN_BAR_HEIGHT = 2;
/** A short season leaves empty columns, so that its bars stay narrow. */
const MIN_COLUMN_COUNT = 12;
const BAR_WIDTH_FRACTION = 0.72;
const BAR_COLORS = { regular: '#6F8499', high: '#FF6B35' };

/** One bar per game of the season, with the season high in orange. */
export function PointsTrend({ stats: { games, highPoints } }: { stats: SeasonStats }): ReactElement {
  const scale = use(CardScaleContext);
  const columnCount = Math.max(games.length, MIN_COLUMN_COUNT);
  const columnWidth = WIDTH / (columnCount - 1 + BAR_WIDTH_FRACTION);

  function renderBar(index: number, points: number, color: string): ReactElement {
    const barHeight = Math.max(MIN_BAR_HEIGHT, (HEIGHT * points) / Math.max(highPoints, 1));
    return (
      <Rect
        key={index}
        x={index * columnWidth}
        y={HEIGHT - barHeight}
        width={columnWidth * BAR_WIDTH_FRACTION}
        height={barHeight}
        rx={1.5}
        fill={color}
      />
    );
  }

  return (
    <Svg width={WIDTH * scale} height={HEIGHT * scale} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      {games.map(({ pts }, index) => renderBar(index, pts, pts === highPoints ? BAR_COLORS.high : BAR_COLORS.regular))}
      {range(games.length, columnCount).map((index) => renderBar(index, 0, CARD_LINE_COLOR))}
    </Svg>
  );
}
