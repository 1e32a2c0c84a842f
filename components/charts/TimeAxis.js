// The clock times under a trend.
import { memo } from 'react';
import { G, Path, Text as SvgText } from 'react-native-svg';
import { scaleTime } from 'd3-scale';
import { useTheme } from '../../contexts/ThemeContext';
import { formatTimeOfDay } from '../../utils/formatTime';
import { AXIS_TEXT } from './axis';

export const TIME_AXIS_HEIGHT = 16;

const TICK_SPACING = 90;
const LABEL_HALF_WIDTH = 16;

/** Draws evenly spaced ticks from x = 0. Its parent slides it, so it renders only when a tick enters or leaves. */
const Ticks = memo(function Ticks({ firstTime, stepMs, count, pixelsPerMs }) {
  const { colors } = useTheme();
  const offsets = Array.from({ length: count }, (_, index) => index * stepMs);
  const labelLength = stepMs % 60_000 === 0 ? 'HH:mm'.length : 'HH:mm:ss'.length;
  return (
    <>
      <Path
        d={offsets.map((offset) => `M${offset * pixelsPerMs} -8v6`).join('')}
        stroke={colors.faint}
      />
      {offsets.map((offset) => (
        <SvgText
          key={offset}
          x={offset * pixelsPerMs}
          y={11}
          textAnchor="middle"
          fill={colors.supporting}
          {...AXIS_TEXT}
        >
          {formatTimeOfDay(firstTime + offset).slice(0, labelLength)}
        </SvgText>
      ))}
    </>
  );
});

export function TimeAxis({ startTime, endTime, left, right, top }) {
  const scale = scaleTime([startTime, endTime], [left, right]);
  const ticks = scale.ticks(Math.max(3, Math.floor((right - left) / TICK_SPACING)));
  // A label at the right edge would be cut off.
  const count = ticks.filter((tick) => scale(tick) <= right - LABEL_HALF_WIDTH).length;
  if (count === 0) return null;
  return (
    <G transform={`translate(${Math.round(scale(ticks[0]))} ${top})`}>
      <Ticks
        firstTime={ticks[0].getTime()}
        stepMs={ticks[1] - ticks[0] || 0}
        count={count}
        pixelsPerMs={(right - left) / (endTime - startTime)}
      />
    </G>
  );
}
