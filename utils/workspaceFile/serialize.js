// Writes a workspace in the file format. Only the format's fields are copied, so nothing that
// belongs to one phone can leave it.
import { FILE_VERSION, MAX_FILE_BYTES, MAX_FILE_MEGABYTES } from '../../constants/workspaceFile';
import { t } from '../../locales';
import { WorkspaceFileError } from './WorkspaceFileError';
import { listFields } from './recordSchemas';

function serializeRecord(recordType, record) {
  const fields = { id: record.id };
  for (const field of listFields(recordType)) fields[field] = record[field];
  return fields;
}

function serializePoi(poi) {
  return {
    ...serializeRecord('poi', poi),
    dataPoints: poi.dataPoints.map((point) => serializeRecord('dataPoint', point)),
    charts: poi.charts.map((chart) => serializeRecord('chart', chart)),
    resources: poi.resources.map((resource) => serializeRecord('resource', resource)),
  };
}

/** Returns UTF-8 JSON. Throws a WorkspaceFileError if import would refuse it for its size. */
export function serializeWorkspace(workspace) {
  const content = {
    version: FILE_VERSION,
    workspace: serializeRecord('workspace', workspace),
    connections: workspace.connections.map((entry) => serializeRecord('connection', entry)),
    pois: workspace.pois.map(serializePoi),
  };
  for (const indentWidth of [2, 0]) {
    const bytes = new TextEncoder().encode(`${JSON.stringify(content, null, indentWidth)}\n`);
    if (bytes.length <= MAX_FILE_BYTES) return bytes;
  }
  throw new WorkspaceFileError(t('export.tooLarge', { max: MAX_FILE_MEGABYTES }));
}
