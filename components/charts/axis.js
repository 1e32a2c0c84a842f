// Axis parts that trend and bar charts share.
import { memo } from 'react';
import { FONTS } from '../../constants/fonts';
import { Text } from '../kit';

export const AXIS_WIDTH = 46;
export const AXIS_TEXT = { fontFamily: FONTS.regular, fontSize: 11 };

const MAX_PLAIN_LABEL_LENGTH = 6;

/** Returns the tick labels of a d3 `scale`, with SI prefixes where plain digits would not fit. */
export function formatTicks(scale, tickCount) {
  const ticks = scale.ticks(tickCount);
  const labels = ticks.map(scale.tickFormat(tickCount, 'f'));
  return labels.every((label) => label.length <= MAX_PLAIN_LABEL_LENGTH)
    ? labels
    : ticks.map(scale.tickFormat(tickCount, 's'));
}

export const UnitLabel = memo(function UnitLabel({ unit }) {
  if (!unit) return null;
  return (
    <Text variant="badge" color="supporting">
      {unit}
    </Text>
  );
});
