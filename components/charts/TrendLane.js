// The series of one unit in a trend, on their own value scale.
import { memo } from 'react';
import { G, Path, Text as SvgText } from 'react-native-svg';
import { scaleLinear } from 'd3-scale';
import { FONTS } from '../../constants/fonts';
import { useTheme } from '../../contexts/ThemeContext';
import { t } from '../../locales';
import { buildTrendPath, createValueScale, listLimits } from '../../utils/trendGeometry';
import { AXIS_TEXT, formatTicks } from './axis';

const TICK_SPACING = 50;
const HEADING_HEIGHT = 28;
const BOTTOM_PADDING = 8;
const BOOLEAN_LANE_HEIGHT = 58;

/** Stacks `groups` from the top, and gives each its scale and tick labels. */
export function layOutLanes(groups, laneHeight) {
  const tickCount = Math.floor(laneHeight / TICK_SPACING);
  let top = 0;
  return groups.map((group) => {
    const bottom = top + (group.isBoolean ? BOOLEAN_LANE_HEIGHT : laneHeight);
    const range = [bottom - BOTTOM_PADDING, top + HEADING_HEIGHT];
    const scale = group.isBoolean
      ? scaleLinear([0, 1], range)
      : createValueScale(group.seriesList, range, tickCount);
    const ticks = group.isBoolean ? [0, 1] : scale.ticks(tickCount);
    const labels = group.isBoolean
      ? [t('values.false'), t('values.true')]
      : formatTicks(scale, tickCount);
    const lane = { ...group, top, bottom, scale, labels, tickPositions: ticks.map(scale) };
    top = bottom;
    return lane;
  });
}

const hasSameText = (previous, next) =>
  Object.keys(next).every((name) => String(previous[name]) === String(next[name]));

// The grid changes only when the scale does, which is far less often than the samples.
const LaneGrid = memo(function LaneGrid({
  unit,
  top,
  left,
  right,
  labels,
  tickPositions,
  limitPositions,
}) {
  const { colors } = useTheme();
  const buildLines = (positions) => positions.map((y) => `M${left} ${y}H${right}`).join('');
  return (
    <G>
      <SvgText
        x={0}
        y={top + 15}
        fontFamily={FONTS.semiBold}
        fontSize={12}
        fill={colors.supporting}
      >
        {unit}
      </SvgText>
      <Path d={buildLines(tickPositions)} stroke={colors.border} strokeWidth={0.5} />
      {labels.map((label, index) => (
        <SvgText
          key={index}
          x={left - 6}
          y={tickPositions[index] + 4}
          textAnchor="end"
          fill={colors.supporting}
          {...AXIS_TEXT}
        >
          {label}
        </SvgText>
      ))}
      {limitPositions.length > 0 && (
        <Path
          testID="trend-limits"
          d={buildLines(limitPositions)}
          stroke={colors.danger}
          strokeOpacity={0.7}
          strokeDasharray="4 4"
        />
      )}
    </G>
  );
}, hasSameText);

export function TrendLane({ lane, getX, left, right }) {
  const { scale, seriesList, isBoolean } = lane;
  return (
    <>
      <LaneGrid
        unit={lane.unit}
        top={lane.top}
        left={left}
        right={right}
        labels={lane.labels}
        tickPositions={lane.tickPositions}
        limitPositions={isBoolean ? [] : listLimits(seriesList).map(scale)}
      />
      {seriesList.map(({ number, color, samples }) => (
        <Path
          key={number}
          testID="trend-series"
          d={buildTrendPath(samples, { getX, getY: scale, isStepped: isBoolean })}
          fill="none"
          stroke={color}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
      {seriesList
        .filter(({ samples }) => samples.length > 0)
        .map(({ number, color, samples }) => (
          <SvgText
            key={number}
            x={right + 4}
            y={scale(samples.at(-1).v) + 4}
            fontFamily={FONTS.semiBold}
            fontSize={11}
            fill={color}
          >
            {number}
          </SvgText>
        ))}
    </>
  );
}
