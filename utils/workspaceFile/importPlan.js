// Works out what Merge and Replace would make of a workspace. A record that the file and the phone
// both have takes the file's values and keeps the phone's id, which favourites, captures and gateway
// keys refer to. Merge keeps the records that only the phone has; Replace removes them.
import { createIdDeriver } from './ids';
import { matchRecords } from './matchRecords';
import { listFields } from './recordSchemas';

const NO_CHILDREN = { dataPoints: [], charts: [], resources: [] };

const createKeyGetter =
  (...fields) =>
  (record) =>
    fields.map((field) => record[field]).join('\n');
const getId = (record) => record.id;

// A document's `value` is its file name. Under another name it is another document, which must not
// inherit the attached file.
const createResourceKeyGetter = (field) => (resource) =>
  [resource[field], resource.kind, resource.kind === 'document' && resource.value].join('\n');

// What makes two records the same, strongest first.
const MATCH_KEYS = {
  connection: [getId, createKeyGetter('baseUrl')],
  poi: [getId, createKeyGetter('codeValue')],
  dataPoint: [getId, createKeyGetter('connectionId', 'address'), createKeyGetter('label')],
  chart: [getId, createKeyGetter('title')],
  resource: ['id', 'value', 'label'].map(createResourceKeyGetter),
};

function isSameValue(first, second) {
  if (!Array.isArray(first)) return first === second;
  return first.length === second.length && first.every((entry, index) => entry === second[index]);
}

function listChangedFields(recordType, existing, record) {
  return listFields(recordType).filter((field) => !isSameValue(existing[field], record[field]));
}

/** Returns `existing` itself when nothing changes, so that a parent can compare its lists cheaply. */
function updateRecord(recordType, existing, record) {
  if (!existing) return record;
  if (listChangedFields(recordType, existing, record).length === 0) return existing;
  return existing.localPath ? { ...record, localPath: existing.localPath } : record;
}

/** `planChildren(record, existing)` returns the `merged` and `replaced` versions of a parent. */
function planList(recordType, incomingRecords, existingRecords, assignNewId, planChildren) {
  const { matches, unmatched } = matchRecords(
    incomingRecords,
    existingRecords,
    MATCH_KEYS[recordType],
  );
  const plan = { added: [], conflicts: [], replaced: [], removed: unmatched, idMap: new Map() };
  const updates = new Map();

  for (const incoming of incomingRecords) {
    const existing = matches.get(incoming);
    const record = { ...incoming, id: existing?.id ?? assignNewId(incoming.id) };
    const versions = planChildren?.(record, existing);
    const merged = updateRecord(recordType, existing, versions?.merged ?? record);
    plan.replaced.push(versions ? updateRecord(recordType, existing, versions.replaced) : merged);
    plan.idMap.set(incoming.id, record.id);
    if (!existing) {
      plan.added.push(merged);
    } else if (merged !== existing) {
      updates.set(existing, merged);
      plan.conflicts.push({
        existing,
        merged,
        changedFields: listChangedFields(recordType, existing, merged),
      });
    }
  }

  const updatedRecords = existingRecords.map((record) => updates.get(record) ?? record);
  return { ...plan, merged: [...updatedRecords, ...plan.added] };
}

function planPoiChildren(poi, existing, connectionIdMap, assignNewId) {
  const incomingPoints = poi.dataPoints.map((point) => ({
    ...point,
    connectionId: connectionIdMap.get(point.connectionId),
  }));
  const dataPoints = planList('dataPoint', incomingPoints, existing.dataPoints, assignNewId);
  const incomingCharts = poi.charts.map((chart) => ({
    ...chart,
    pointIds: chart.pointIds.map((pointId) => dataPoints.idMap.get(pointId)),
  }));
  const charts = planList('chart', incomingCharts, existing.charts, assignNewId);
  const resources = planList('resource', poi.resources, existing.resources, assignNewId);

  const buildVersion = (choice) => ({
    ...poi,
    dataPoints: dataPoints[choice],
    charts: charts[choice],
    resources: resources[choice],
  });
  return { merged: buildVersion('merged'), replaced: buildVersion('replaced') };
}

/** An added record keeps its id, unless this workspace uses it or it belongs to another one. */
function createIdAssigner(workspace, isSameWorkspace) {
  const poiRecords = workspace.pois.flatMap((poi) => [
    poi,
    ...poi.dataPoints,
    ...poi.charts,
    ...poi.resources,
  ]);
  const usedIds = new Set([...workspace.connections, ...poiRecords].map(getId));
  const deriveId = createIdDeriver(workspace.id);
  return (fileId) => {
    let id = isSameWorkspace ? fileId : deriveId(fileId);
    while (usedIds.has(id)) id = deriveId(id);
    usedIds.add(id);
    return id;
  };
}

/**
 * Compares `fileWorkspace` with the phone's `workspace`. Returns:
 * - `merged`, `replaced`: the workspace after each choice;
 * - `connections`, `pois`: `{ added, conflicts, removed }`, where only Replace removes;
 * - `codeClash`: a POI that Merge would keep although the file gives its code to another.
 */
export function planImport(workspace, fileWorkspace) {
  const isSameWorkspace = fileWorkspace.id === workspace.id;
  const assignNewId = createIdAssigner(workspace, isSameWorkspace);
  const connections = planList(
    'connection',
    fileWorkspace.connections,
    workspace.connections,
    assignNewId,
  );
  const pois = planList('poi', fileWorkspace.pois, workspace.pois, assignNewId, (poi, existing) =>
    planPoiChildren(poi, existing ?? NO_CHILDREN, connections.idMap, assignNewId),
  );

  const name = isSameWorkspace ? fileWorkspace.name : workspace.name;
  const fileCodes = new Set(fileWorkspace.pois.map((poi) => poi.codeValue));
  return {
    connections,
    pois,
    merged: { ...workspace, connections: connections.merged, pois: pois.merged },
    replaced: { ...workspace, name, connections: connections.replaced, pois: pois.replaced },
    codeClash: pois.removed.find((poi) => fileCodes.has(poi.codeValue)),
  };
}
