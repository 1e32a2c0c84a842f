// Shows a document, work order form or intranet page. The route names a stored resource, so a
// link from outside cannot choose the file or page.
import { useLocalSearchParams } from 'expo-router';
import { useSelector } from 'react-redux';
import { selectPoi } from '../../store/selectors';
import { VIEWER_KINDS, buildResourceUrl } from '../../utils/resourceLinks';
import NotFoundScreen from '../NotFoundScreen';
import DocumentViewer from './DocumentViewer';
import WebViewer from './WebViewer';

export default function ResourceViewerScreen() {
  const { poiId, resourceId } = useLocalSearchParams();
  const poi = useSelector((state) => selectPoi(state, poiId));
  const resource = poi?.resources.find(({ id }) => id === resourceId);

  if (resource?.kind === 'document') return <DocumentViewer poi={poi} resource={resource} />;
  const url = VIEWER_KINDS.includes(resource?.kind) && buildResourceUrl(resource, poi);
  return url ? <WebViewer title={resource.label} url={url} /> : <NotFoundScreen />;
}
