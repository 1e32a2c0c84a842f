// Validates the JSON content of a workspace file, assigns its ids and resolves its references.
import { t } from '../../locales';
import { WorkspaceFileError } from './WorkspaceFileError';
import { createIdRegistry } from './ids';
import { parseRecord } from './recordSchemas';

const collectIds = (records) => new Set(records.map((record) => record.id));

function parseConnection(input, path, { ids }) {
  const { id, ...fields } = parseRecord('connection', input, path);
  return { id: ids.assignId('connection', id, fields.name, path), ...fields };
}

function parseDataPoint(input, path, { ids, connectionIds, poiId }) {
  const { id, ...fields } = parseRecord('dataPoint', input, path);
  const connectionId = ids.resolveId('connection', fields.connectionId);
  if (!connectionIds.has(connectionId)) {
    const message = t('workspaceFile.unknownConnection', { id: fields.connectionId });
    throw new WorkspaceFileError(message, [...path, 'connectionId']);
  }
  const naturalKey = `${poiId} ${fields.address}`;
  return { id: ids.assignId('dataPoint', id, naturalKey, path), ...fields, connectionId };
}

function parseChart(input, path, { ids, poiId, dataPointIds }) {
  const { id, ...fields } = parseRecord('chart', input, path);
  const pointIds = fields.pointIds.map((fileId, index) => {
    const pointId = ids.resolveId('dataPoint', fileId);
    if (dataPointIds.has(pointId)) return pointId;
    const message = t('workspaceFile.unknownDataPoint', { id: fileId });
    throw new WorkspaceFileError(message, [...path, 'pointIds', index]);
  });
  return {
    id: ids.assignId('chart', id, `${poiId} ${fields.title}`, path),
    ...fields,
    pointIds: [...new Set(pointIds)],
  };
}

function parseResource(input, path, { ids, poiId }) {
  const { id, ...fields } = parseRecord('resource', input, path);
  return { id: ids.assignId('resource', id, `${poiId} ${fields.label}`, path), ...fields };
}

function parseList(parseEntry, inputs, path, context) {
  return inputs.map((input, index) => parseEntry(input, [...path, index], context));
}

/** Points without a `sortOrder` follow the others, in the file's order. */
function applySortOrder(dataPoints) {
  const getRank = (point) => point.sortOrder ?? Number.MAX_SAFE_INTEGER;
  return [...dataPoints]
    .sort((first, second) => getRank(first) - getRank(second))
    .map(({ sortOrder, ...point }) => point);
}

function parsePoi(input, path, fileContext) {
  const { id, ...fields } = parseRecord('poi', input, path);
  const { ids, codeValues } = fileContext;
  if (codeValues.has(fields.codeValue)) {
    const message = t('workspaceFile.repeatedCode', { code: fields.codeValue });
    throw new WorkspaceFileError(message, [...path, 'codeValue']);
  }
  codeValues.add(fields.codeValue);

  const context = { ...fileContext, poiId: ids.assignId('poi', id, fields.codeValue, path) };
  const dataPoints = parseList(parseDataPoint, fields.dataPoints, [...path, 'dataPoints'], context);
  const chartContext = { ...context, dataPointIds: collectIds(dataPoints) };
  return {
    id: context.poiId,
    ...fields,
    dataPoints: applySortOrder(dataPoints),
    charts: parseList(parseChart, fields.charts, [...path, 'charts'], chartContext),
    resources: parseList(parseResource, fields.resources, [...path, 'resources'], context),
  };
}

/** Returns `{ id, name, connections, pois }`, or throws a WorkspaceFileError for the first error. */
export function parseContent(content) {
  const file = parseRecord('file', content, []);
  const workspace = parseRecord('workspace', file.workspace, ['workspace']);
  const ids = createIdRegistry(workspace.id);
  const connections = parseList(parseConnection, file.connections, ['connections'], { ids });
  const context = { ids, connectionIds: collectIds(connections), codeValues: new Set() };
  return { ...workspace, connections, pois: parseList(parsePoi, file.pois, ['pois'], context) };
}
