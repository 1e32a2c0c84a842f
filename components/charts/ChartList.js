// A card for each chart of a POI.
import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSession, useSnapshot } from '../../contexts/PoiSessionContext';
import { useTheme } from '../../contexts/ThemeContext';
import { isGreyed } from '../live/tileAppearance';
import { BarChart } from './BarChart';
import { CHART_CARD_PADDING, ChartCard } from './ChartCard';
import { PieChart } from './PieChart';
import { TrendChart } from './TrendChart';

function LiveChart({ chart, pointIndexes, width }) {
  const { colors } = useTheme();
  const session = useSession();
  const { tiles, chartTime } = useSnapshot();
  const seriesList = pointIndexes.map((pointIndex, seriesIndex) => {
    const { point, reading, samples } = session.getRecord(pointIndex);
    const tile = tiles[pointIndex];
    const color = isGreyed(tile) ? colors.faint : colors.series[seriesIndex];
    return { point, tile, samples, color, number: seriesIndex + 1, isBoolean: reading?.isBoolean };
  });

  if (chart.kind === 'bar') return <BarChart seriesList={seriesList} width={width} />;
  if (chart.kind === 'pie') return <PieChart seriesList={seriesList} width={width} />;
  return <TrendChart chart={chart} seriesList={seriesList} endTime={chartTime} width={width} />;
}

function LiveChartCard({ poi, chart, width }) {
  const pointIndexes = chart.pointIds.map((pointId) =>
    poi.dataPoints.findIndex(({ id }) => id === pointId),
  );
  const isLive = useSnapshot(({ tiles }) =>
    pointIndexes.some((pointIndex) => !isGreyed(tiles[pointIndex])),
  );
  return (
    <ChartCard chart={chart} isLive={isLive}>
      <LiveChart chart={chart} pointIndexes={pointIndexes} width={width - 2 * CHART_CARD_PADDING} />
    </ChartCard>
  );
}

export function ChartList({ poi, width }) {
  // Charts mount in a second render, so that they never delay the first values.
  const charts = useDeferredValue(poi.charts.length > 0, false) ? poi.charts : [];
  return (
    <View style={styles.list}>
      {charts.map((chart) => (
        <LiveChartCard key={chart.id} poi={poi} chart={chart} width={width} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
});
