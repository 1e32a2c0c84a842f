// The tiles of a POI in as many columns as `width` allows, with pull to refresh.
import { useCallback, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View, useWindowDimensions } from 'react-native';
import { GUTTER } from '../../constants/layout';
import { useSession, useSnapshot } from '../../contexts/PoiSessionContext';
import { PointTile } from './PointTile';
import { createTileLayout } from './tileStyles';

const TILE_GAP = 10;
const MIN_TILE_WIDTH = 136;
const MAX_COLUMN_COUNT = 4;
const APPROXIMATE_ROW_HEIGHT = 146;
const APPROXIMATE_CHROME_HEIGHT = 240;

function splitIntoRows(points, columnCount) {
  return Array.from({ length: Math.ceil(points.length / columnCount) }, (_, rowIndex) => {
    const firstIndex = rowIndex * columnCount;
    return {
      key: String(rowIndex),
      firstIndex,
      points: points.slice(firstIndex, firstIndex + columnCount),
    };
  });
}

function usePullToRefresh() {
  const session = useSession();
  const [wasPulled, setWasPulled] = useState(false);
  const refreshing = useSnapshot(() => wasPulled && session.hasPendingRead());
  if (wasPulled && !refreshing) setWasPulled(false);

  function onRefresh() {
    session.readAllNow();
    setWasPulled(true);
  }
  return { refreshing, onRefresh };
}

export function TileGrid({ points, width, footer, onSelect }) {
  const { fontScale, height } = useWindowDimensions();
  const refreshProps = usePullToRefresh();
  const rowWidth = width - 2 * GUTTER + TILE_GAP;
  const fittingCount = Math.floor(rowWidth / (MIN_TILE_WIDTH * fontScale + TILE_GAP));
  const columnCount = Math.max(1, Math.min(MAX_COLUMN_COUNT, fittingCount));
  const tileWidth = Math.floor(rowWidth / columnCount) - TILE_GAP;
  const layout = useMemo(() => createTileLayout(tileWidth, fontScale), [tileWidth, fontScale]);
  const rows = useMemo(() => splitIntoRows(points, columnCount), [points, columnCount]);

  const renderRow = useCallback(
    ({ item: row }) => (
      <View style={styles.row}>
        {row.points.map((point, columnIndex) => (
          <PointTile
            key={point.id}
            point={point}
            pointIndex={row.firstIndex + columnIndex}
            layout={layout}
            onSelect={onSelect}
          />
        ))}
      </View>
    ),
    [layout, onSelect],
  );

  return (
    <FlatList
      data={rows}
      renderItem={renderRow}
      initialNumToRender={Math.max(
        2,
        Math.round((height - APPROXIMATE_CHROME_HEIGHT) / APPROXIMATE_ROW_HEIGHT),
      )}
      windowSize={5}
      ListFooterComponent={footer}
      contentContainerStyle={styles.content}
      {...refreshProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingTop: 2, paddingBottom: GUTTER },
  row: { flexDirection: 'row', gap: TILE_GAP, paddingBottom: TILE_GAP },
});
