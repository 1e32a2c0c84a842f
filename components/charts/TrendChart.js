// Values over time: one lane per unit above a shared time axis.
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { DEFAULT_WINDOW_MINUTES } from '../../constants/model';
import { useTheme } from '../../contexts/ThemeContext';
import { t } from '../../locales';
import { groupByUnit } from '../../utils/chartSeries';
import { formatTimeOfDay } from '../../utils/formatTime';
import { formatValueWithUnit } from '../../utils/tileText';
import { findSampleAt, selectWindow } from '../../utils/trendGeometry';
import { Text } from '../kit';
import { Legend } from './Legend';
import { TIME_AXIS_HEIGHT, TimeAxis } from './TimeAxis';
import { TrendLane, layOutLanes } from './TrendLane';
import { useTrendCursor } from './useTrendCursor';

const SERIES_NUMBER_WIDTH = 12;
const LABEL_CHARACTER_WIDTH = 7;
const TOUCH_TOLERANCE = 12;

const Caption = memo(function Caption({ windowMinutes, collectingSince, cursorTime }) {
  const count = windowMinutes;
  let text = t('charts.window', { count });
  if (cursorTime !== undefined) text = t('charts.valuesAt', { time: formatTimeOfDay(cursorTime) });
  else if (collectingSince !== undefined)
    text = t('charts.collectingSince', { count, time: formatTimeOfDay(collectingSince) });
  return (
    <Text variant="caption" color={cursorTime === undefined ? 'supporting' : 'primary'}>
      {text}
    </Text>
  );
});

/** Returns the time of the first sample, unless the data reaches back past the window. */
function getCollectingSince(seriesList) {
  const firstSamples = seriesList.flatMap(({ samples }) => samples.slice(0, 1));
  const isYoung = firstSamples.length > 0 && firstSamples.every((sample) => sample.isAfterGap);
  return isYoung ? Math.min(...firstSamples.map((sample) => sample.t)) : undefined;
}

export function TrendChart({ chart, seriesList, endTime, width }) {
  const { colors } = useTheme();
  const windowMinutes = chart.windowMinutes ?? DEFAULT_WINDOW_MINUTES;
  const startTime = endTime - windowMinutes * 60_000;
  const windowSeries = seriesList.map((series) => ({
    ...series,
    samples: selectWindow(series.samples, startTime, endTime),
  }));

  const groups = groupByUnit(windowSeries);
  const laneHeight = Math.round(Math.max(width, 500) * (groups.length === 1 ? 0.32 : 0.23));
  const lanes = layOutLanes(groups, laneHeight);
  const plotBottom = lanes.at(-1).bottom;
  const labelLength = Math.max(
    3,
    ...lanes.flatMap((lane) => lane.labels.map((label) => label.length)),
  );
  const left = labelLength * LABEL_CHARACTER_WIDTH + 8;
  const right = width - SERIES_NUMBER_WIDTH;

  const msPerPixel = (endTime - startTime) / (right - left);
  const getX = (time) => left + (time - startTime) / msPerPixel;
  const { cursorTime, responderProps } = useTrendCursor(
    (x) => startTime + (Math.min(right, Math.max(left, x)) - left) * msPerPixel,
  );

  function describeValueAtCursor({ point, samples, isBoolean }) {
    const sample = findSampleAt(samples, cursorTime, TOUCH_TOLERANCE * msPerPixel);
    const value = sample && (isBoolean ? sample.v === 1 : sample.v);
    return { text: formatValueWithUnit(point, value), color: 'primary', icon: 'time-outline' };
  }

  return (
    <>
      <Caption
        windowMinutes={windowMinutes}
        collectingSince={getCollectingSince(windowSeries)}
        cursorTime={cursorTime}
      />
      <View
        accessible
        role="img"
        aria-label={t('charts.trendLabel', { title: chart.title })}
        {...responderProps}
      >
        <Svg
          width={width}
          height={plotBottom + TIME_AXIS_HEIGHT}
          style={{ pointerEvents: 'none', userSelect: 'none' }}
        >
          {lanes.map((lane) => (
            <TrendLane key={lane.key} lane={lane} getX={getX} left={left} right={right} />
          ))}
          <TimeAxis
            startTime={startTime}
            endTime={endTime}
            left={left}
            right={right}
            top={plotBottom}
          />
          {cursorTime !== undefined && (
            <Path
              d={`M${Math.max(left, getX(cursorTime))} 14V${plotBottom - 4}`}
              stroke={colors.text}
            />
          )}
        </Svg>
      </View>
      <Legend
        seriesList={windowSeries}
        describeValue={cursorTime === undefined ? undefined : describeValueAtCursor}
      />
    </>
  );
}
