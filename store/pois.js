// Saves POIs, with the rules that involve the rest of their workspace.
import { t } from '../locales';
import { findCodeOwner } from '../utils/codeGeneration';
import { FieldError } from '../utils/FieldError';
import { listCopiedPoints, putChild } from '../utils/poiDraft';
import { assertCanEdit } from './access';
import { copyPickedDocuments } from './documents';
import { selectActiveWorkspace, selectWorkspaces } from './selectors';
import { putPoi } from './workspaces';

function assertUniqueCode({ pois }, draft) {
  // An import may bring codes that differ only in letter case; their POIs must stay editable.
  if (pois.some(({ id, codeValue }) => id === draft.id && codeValue === draft.codeValue)) return;
  const otherPois = pois.filter(({ id }) => id !== draft.id);
  const owner = findCodeOwner(otherPois, draft.codeValue);
  if (owner) {
    const { name, codeValue } = owner;
    throw new FieldError('codeValue', t('poiEditor.codeTaken', { name, codeValue }));
  }
}

function assertConnectionsExist({ connections }, { dataPoints }) {
  const connectionIds = new Set(connections.map(({ id }) => id));
  const point = dataPoints.find(({ connectionId }) => !connectionIds.has(connectionId));
  if (point) throw new Error(t('poiEditor.connectionMissing', { label: point.label }));
}

function assertAddressesConfirmed(draft) {
  if (!draft.areAddressesConfirmed && listCopiedPoints(draft).length > 0) {
    throw new FieldError('areAddressesConfirmed', t('poiEditor.addressesUnconfirmed'));
  }
}

/** Adds `draft`, or replaces the POI with its `id`. Rejects with a message that is fit to show. */
export function savePoi(workspaceId, draft) {
  return async (dispatch, getState, { createId }) => {
    assertCanEdit(getState(), workspaceId);
    const workspace = selectWorkspaces(getState()).find(({ id }) => id === workspaceId);
    assertUniqueCode(workspace, draft);
    assertConnectionsExist(workspace, draft);
    assertAddressesConfirmed(draft);

    const { id = createId(), sourcePoi, areAddressesConfirmed, ...fields } = draft;
    const resources = await dispatch(copyPickedDocuments(draft.resources));
    const poi = { ...fields, id, resources, updatedAt: new Date().toISOString() };
    dispatch(putPoi({ workspaceId, poi }));
  };
}

/** Asks for a file, and makes it the document of `resource`. */
export function reattachDocument(poi, resource) {
  return async (dispatch, getState, { pickFile }) => {
    const workspaceId = selectActiveWorkspace(getState()).id;
    const pickedFile = await pickFile();
    if (!pickedFile) return;
    const changes = putChild(poi, 'resources', { ...resource, value: pickedFile.name, pickedFile });
    await dispatch(savePoi(workspaceId, { ...poi, ...changes }));
  };
}
