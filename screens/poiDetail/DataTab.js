// Tiles and charts: stacked in portrait, side by side in landscape and on a mirrored TV.
import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ChartList } from '../../components/charts/ChartList';
import { EmptyState } from '../../components/kit';
import { FirstResponseGate } from '../../components/live/FirstResponseGate';
import { PointDetailsDialog } from '../../components/live/PointDetailsDialog';
import { TileGrid } from '../../components/live/TileGrid';
import { GUTTER } from '../../constants/layout';
import { t } from '../../locales';

export default function DataTab({ poi, canEdit, width, isWide }) {
  const [selectedIndex, setSelectedIndex] = useState();
  const isSplit = isWide && poi.charts.length > 0;
  const gridWidth = isSplit ? Math.floor(width / 2) : width;
  const chartWidth = isSplit ? width - gridWidth - GUTTER - 2 : width - 2 * GUTTER;
  const charts = useMemo(() => <ChartList poi={poi} width={chartWidth} />, [poi, chartWidth]);

  if (poi.dataPoints.length === 0) {
    return (
      <EmptyState
        icon="speedometer-outline"
        title={t('poiDetail.noPoints')}
        message={t(canEdit ? 'poiDetail.noPointsHint' : 'poiDetail.noPointsHintForFloor')}
      />
    );
  }
  return (
    <View style={styles.panes}>
      <View style={{ width: gridWidth }}>
        <FirstResponseGate>
          <TileGrid
            points={poi.dataPoints}
            width={gridWidth}
            footer={isSplit ? undefined : charts}
            onSelect={setSelectedIndex}
          />
        </FirstResponseGate>
      </View>
      {isSplit && (
        <ScrollView tabIndex={0} contentContainerStyle={styles.chartPane}>
          <FirstResponseGate>{charts}</FirstResponseGate>
        </ScrollView>
      )}
      {poi.dataPoints[selectedIndex] && (
        <PointDetailsDialog
          pointIndex={selectedIndex}
          onClose={() => setSelectedIndex(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  chartPane: { padding: 2, paddingRight: GUTTER, paddingBottom: GUTTER },
});
