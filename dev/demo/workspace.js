// Expands the demo plant into a workspace. Its ids are fixed, because printed sample codes and
// stored favourites refer to them.
import { DEMO_POIS } from './pois';
import { listDemoResources } from './resources';

const CREATED_AT = '2027-01-01T00:00:00.000Z';
const ID_GROUPS = { root: 0, poi: 1, point: 2, chart: 3, resource: 4 };

function buildId(group, poiIndex, childIndex = 0) {
  const digits = [ID_GROUPS[group], poiIndex, childIndex].map((number) =>
    String(number).padStart(4, '0'),
  );
  return `5167de30-0000-4000-8000-${digits.join('')}`;
}

const buildAddress = (poi, label) => `ns=2;s=${poi.codeValue}.${label.replaceAll(' ', '_')}`;

const connection = {
  id: buildId('root', 1),
  name: 'Simulator',
  baseUrl: 'http://simulator.invalid',
  protocol: 'opcua',
};

function buildPoi(poi, poiIndex) {
  const { points, charts, ...fields } = poi;
  return {
    ...fields,
    id: buildId('poi', poiIndex),
    updatedAt: CREATED_AT,
    dataPoints: points.map(([label, unit, decimals, alarmLow, alarmHigh], index) => ({
      id: buildId('point', poiIndex, index),
      connectionId: connection.id,
      address: buildAddress(poi, label),
      label,
      unit: unit ?? undefined,
      decimals,
      alarmLow: alarmLow ?? undefined,
      alarmHigh: alarmHigh ?? undefined,
      pollSeconds: 1,
    })),
    charts: charts.map(([kind, title, pointIndexes, windowMinutes], index) => ({
      id: buildId('chart', poiIndex, index),
      kind,
      title,
      pointIds: pointIndexes.map((pointIndex) => buildId('point', poiIndex, pointIndex)),
      windowMinutes,
    })),
    resources: listDemoResources(poi).map((resource, index) => ({
      ...resource,
      id: buildId('resource', poiIndex, index),
    })),
  };
}

export const demoWorkspace = {
  id: buildId('root', 0),
  name: 'Riverside bottling plant',
  isDemo: true,
  createdAt: CREATED_AT,
  connections: [connection],
  pois: DEMO_POIS.map(buildPoi),
};

export const signalsByAddress = new Map(
  DEMO_POIS.flatMap((poi) =>
    poi.points.map((point) => [buildAddress(poi, point[0]), point.at(-1)]),
  ),
);
