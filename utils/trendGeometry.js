// Turns trend samples into scales and SVG paths.
import { scaleLinear } from 'd3-scale';

export function selectWindow(samples, startTime, endTime) {
  const startIndex = samples.findIndex(({ t }) => t >= startTime);
  const endIndex = samples.findLastIndex(({ t }) => t <= endTime);
  return startIndex === -1 ? [] : samples.slice(startIndex, endIndex + 1);
}

export function listLimits(seriesList) {
  const limits = seriesList.flatMap(({ point }) => [point.alarmLow, point.alarmHigh]);
  return [...new Set(limits.filter((limit) => limit != null))];
}

/** Covers every sample and limit of `seriesList`, rounded outwards to tick values. */
export function createValueScale(seriesList, range, tickCount) {
  const limits = listLimits(seriesList);
  let low = Math.min(...limits);
  let high = Math.max(...limits);
  for (const { samples } of seriesList) {
    for (const { v } of samples) {
      if (v < low) low = v;
      if (v > high) high = v;
    }
  }
  if (low > high) return scaleLinear([0, 1], range);
  const padding = (high - low || Math.abs(high) || 1) * 0.05;
  return scaleLinear([low - padding, high + padding], range).nice(tickCount);
}

/** Groups consecutive samples of one pixel column, never across a gap. */
function listColumns(samples, getX) {
  const columns = [];
  let column;
  for (const { t, v, isAfterGap } of samples) {
    const x = Math.round(getX(t));
    if (!column || isAfterGap || x !== column.x) {
      column = { x, isAfterGap: isAfterGap || !column, first: v, low: v, high: v, last: v };
      columns.push(column);
    }
    if (v < column.low) column.low = v;
    if (v > column.high) column.high = v;
    column.last = v;
  }
  return columns;
}

/**
 * Draws the first, low, high and last value of each pixel column, so that no spike is lost.
 * `isStepped` holds each value until the next sample.
 */
export function buildTrendPath(samples, { getX, getY, isStepped }) {
  const getRoundedY = (value) => Math.round(getY(value) * 2) / 2;
  let path = '';
  for (const { x, isAfterGap, first, low, high, last } of listColumns(samples, getX)) {
    // "h0" makes a lone sample visible as a round cap.
    if (isAfterGap) path += `M${x} ${getRoundedY(first)}h0`;
    else if (isStepped) path += `H${x}V${getRoundedY(first)}`;
    else path += `L${x} ${getRoundedY(first)}`;
    if (low !== high) path += `V${getRoundedY(low)}V${getRoundedY(high)}V${getRoundedY(last)}`;
  }
  return path;
}

/** Returns the sample nearest to `time`. In a gap, only one within `toleranceMs` counts. */
export function findSampleAt(samples, time, toleranceMs) {
  const nextIndex = samples.findIndex(({ t }) => t >= time);
  const next = samples[nextIndex];
  const previous = nextIndex === -1 ? samples.at(-1) : samples[nextIndex - 1];
  const nearest = !previous || (next && next.t - time < time - previous.t) ? next : previous;
  const isOnLine = previous && next && !next.isAfterGap;
  return isOnLine || Math.abs(nearest?.t - time) <= toleranceMs ? nearest : undefined;
}
