// Builds the records of a POI, and groups them into one channel per connection.
import { DEFAULT_WINDOW_MINUTES } from '../constants/model';
import { createPointRecord } from './pointRecord';

function getTrendWindowMs(poi, point) {
  const trends = poi.charts.filter(
    (chart) => chart.kind === 'trend' && chart.pointIds.includes(point.id),
  );
  return (
    Math.max(0, ...trends.map((chart) => chart.windowMinutes ?? DEFAULT_WINDOW_MINUTES)) * 60_000
  );
}

export function createRecords(poi, connections) {
  return poi.dataPoints.map((point) => {
    const connection = connections.find(({ id }) => id === point.connectionId);
    return createPointRecord(point, connection, getTrendWindowMs(poi, point));
  });
}

export function createChannels(records) {
  const connections = new Set(records.map((record) => record.connection));
  return [...connections].map((connection) => ({
    connection,
    records: records.filter((record) => record.connection === connection),
    // Of the latest request: 'OK' or its error code, and the duration of a successful one.
    outcome: undefined,
    latencyMs: undefined,
  }));
}
