// Edits the POI `poiId`, a duplicate of the POI `sourcePoiId`, or a new POI with an optional
// `codeValue`.
import { useState } from 'react';
import { useRoute } from 'expo-router';
import { useSelector } from 'react-redux';
import { useServices } from '../../contexts/ServicesContext';
import { t } from '../../locales';
import { selectActiveWorkspace } from '../../store/selectors';
import { generateCode } from '../../utils/codeGeneration';
import { createPoiDraft, duplicatePoi } from '../../utils/poiDraft';
import EditGate from '../EditGate';
import NotFoundScreen from '../NotFoundScreen';
import PoiForm from './PoiForm';

/** Returns undefined when a parameter names a POI that `pois` lacks. */
function buildInitialDraft(pois, { poiId, sourcePoiId, codeValue }, createId) {
  if (sourcePoiId) {
    const sourcePoi = pois.find(({ id }) => id === sourcePoiId);
    return sourcePoi && duplicatePoi(sourcePoi, generateCode(pois), createId);
  }
  if (poiId) return pois.find(({ id }) => id === poiId);
  return createPoiDraft(codeValue ?? generateCode(pois));
}

export default function PoiEditorScreen() {
  // useLocalSearchParams would percent-decode a scanned code a second time.
  const { params = {} } = useRoute();
  return (
    <EditGate title={t(params.poiId ? 'poiEditor.editTitle' : 'poiEditor.newTitle')}>
      <PoiDraft key={JSON.stringify(params)} params={params} />
    </EditGate>
  );
}

function PoiDraft({ params }) {
  const { createId } = useServices();
  const workspace = useSelector(selectActiveWorkspace);
  // A link can open another workspace meanwhile; the draft still belongs to the first.
  const [workspaceId] = useState(workspace.id);
  const [initialDraft] = useState(() => buildInitialDraft(workspace.pois, params, createId));

  if (!initialDraft) return <NotFoundScreen />;
  return <PoiForm workspaceId={workspaceId} initialDraft={initialDraft} />;
}
