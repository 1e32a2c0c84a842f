import { duplicatePoi, listCopiedPoints, putChild, removeChild } from '../../utils/poiDraft';
import { buildDataPoint, buildId, buildPoi } from '../support/builders';

const units = buildDataPoint({ address: 'Units' });
const speed = buildDataPoint({ address: 'Speed' });
const poi = buildPoi({
  dataPoints: [units, speed],
  charts: [
    { id: buildId(), title: 'Both', pointIds: [units.id, speed.id] },
    { id: buildId(), title: 'Speed only', pointIds: [speed.id] },
  ],
  resources: [{ id: buildId(), kind: 'phone', label: 'Supervisor', value: '12' }],
});

test('removing a data point takes it out of its charts', () => {
  expect(removeChild(poi, 'dataPoints', units.id).charts[0].pointIds).toEqual([speed.id]);
});

test('removing the last data point of a chart removes the chart', () => {
  const { charts } = removeChild(poi, 'dataPoints', speed.id);
  expect(charts.map(({ title }) => title)).toEqual(['Both']);
});

test('an edited child keeps its index', () => {
  const editedPoint = { ...units, label: 'Bottles' };
  expect(putChild(poi, 'dataPoints', editedPoint)).toEqual({ dataPoints: [editedPoint, speed] });
});

test('a duplicate shares no id with its source', () => {
  const listIds = (record) =>
    [record, ...record.dataPoints, ...record.charts, ...record.resources].map(({ id }) => id);
  const duplicateIds = listIds(duplicatePoi(poi, 'NEW', buildId));
  expect(listIds(poi).filter((id) => duplicateIds.includes(id))).toEqual([]);
});

test('the charts of a duplicate use its own data points', () => {
  const { charts, dataPoints } = duplicatePoi(poi, 'NEW', buildId);
  expect(charts[0].pointIds).toEqual(dataPoints.map(({ id }) => id));
});

test.each([{ address: 'Units2' }, { connectionId: 'other' }])(
  'a data point changed by %j no longer counts as copied',
  (changes) => {
    const dataPoints = [{ ...units, ...changes }, speed];
    expect(listCopiedPoints({ dataPoints, sourcePoi: poi })).toEqual([speed]);
  },
);
