// Creates and changes the draft of a POI. `listName` is 'dataPoints', 'charts' or 'resources'.
import { POI_TYPES } from '../constants/model';
import { t } from '../locales';

export function createPoiDraft(codeValue) {
  return { type: POI_TYPES[0], codeValue, dataPoints: [], charts: [], resources: [] };
}

/** Returns a draft whose children have new ids. Its documents share the files of `poi`. */
export function duplicatePoi(poi, codeValue, createId) {
  const newPointIds = new Map(poi.dataPoints.map(({ id }) => [id, createId()]));
  return {
    ...poi,
    id: undefined,
    sourcePoi: poi,
    name: t('poiEditor.copyName', { name: poi.name }),
    codeValue,
    dataPoints: poi.dataPoints.map((point) => ({ ...point, id: newPointIds.get(point.id) })),
    charts: poi.charts.map((chart) => ({
      ...chart,
      id: createId(),
      pointIds: chart.pointIds.map((pointId) => newPointIds.get(pointId)),
    })),
    resources: poi.resources.map((resource) => ({ ...resource, id: createId() })),
  };
}

/** Returns the `dataPoints` of a duplicate that would show the values of `sourcePoi`. */
export function listCopiedPoints({ dataPoints, sourcePoi }) {
  const getItemKey = ({ connectionId, address }) => `${connectionId} ${address}`;
  const sourceKeys = new Set(sourcePoi?.dataPoints.map(getItemKey));
  return dataPoints.filter((point) => sourceKeys.has(getItemKey(point)));
}

/** Returns the lists of `draft` that change when `record` is added or replaced. */
export function putChild(draft, listName, record) {
  const records = draft[listName];
  const isNew = !records.some(({ id }) => id === record.id);
  return {
    [listName]: isNew
      ? [...records, record]
      : records.map((current) => (current.id === record.id ? record : current)),
  };
}

/** Returns the lists of `draft` that change. A chart goes with its last data point. */
export function removeChild(draft, listName, recordId) {
  const records = draft[listName].filter(({ id }) => id !== recordId);
  if (listName !== 'dataPoints') return { [listName]: records };
  const charts = draft.charts
    .map((chart) => ({ ...chart, pointIds: chart.pointIds.filter((id) => id !== recordId) }))
    .filter(({ pointIds }) => pointIds.length > 0);
  return { dataPoints: records, charts };
}
