import { HALF_COURT_FT } from '@hoopfed/core';
import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { Circle, G, Path, Rect } from 'react-native-svg';

const { width, length, rimX, rimY, backboardY, laneWidth, freeThrowLineY, threePointRadius } = HALF_COURT_FT;
const LANE_LEFT = rimX - laneWidth / 2;
const LANE_RIGHT = rimX + laneWidth / 2;
const PLANK_WIDTH = 2;
const PLANK_PATH = range(0, width, 2 * PLANK_WIDTH)
  .map((x) => `M${x} 0h${PLANK_WIDTH}V${length}H${x}z`)
  .join('');
const LANE_MARK_PATH = [7.5, 11, 14, 17].map((y) => `M${LANE_LEFT} ${y}h-0.8M${LANE_RIGHT} ${y}h0.8`).join('');
const THREE_POINT_PATH = `M${rimX - threePointRadius} 0V${rimY}a${threePointRadius} ${threePointRadius} 0 0 0 ${2 * threePointRadius} 0V0`;

const LIGHT_PALETTE = { floor: '#F4DFC0', plank: '#F1D9B6', lane: '#ECC697', line: '#FFFFFF' };
const DARK_PALETTE = { floor: '#33291F', plank: '#372C21', lane: '#4A3624', line: '#8C7A66' };

/** SVG content in `HALF_COURT_FT` coordinates. */
export function CourtFloor(): ReactElement {
  const palette = useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
  return (
    <>
      <Rect width={width} height={length} fill={palette.floor} />
      <Path d={PLANK_PATH} fill={palette.plank} />
      <Rect x={LANE_LEFT} width={laneWidth} height={freeThrowLineY} fill={palette.lane} />
      <G fill="none" stroke={palette.line} strokeWidth={0.32}>
        <Path d={`M${LANE_LEFT} 0V${freeThrowLineY}H${LANE_RIGHT}V0`} />
        <Path d={LANE_MARK_PATH} />
        <Path d={THREE_POINT_PATH} />
        <Circle cx={rimX} cy={freeThrowLineY} r={laneWidth / 2} />
        <Circle cx={rimX} cy={length} r={laneWidth / 2} />
        <Path d={`M${rimX - 3} ${backboardY}h6`} strokeWidth={0.5} />
        <Circle cx={rimX} cy={rimY} r={0.95} />
      </G>
    </>
  );
}
