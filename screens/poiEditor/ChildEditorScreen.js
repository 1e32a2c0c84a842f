// Shows the editor of the data point, chart or resource that the POI Editor handed over.
import { Redirect } from 'expo-router';
import { useChildEdit } from '../../contexts/ChildEditContext';
import ChartEditor from './ChartEditor';
import DataPointEditor from './DataPointEditor';
import ResourceEditor from './ResourceEditor';

const EDITORS = { dataPoints: DataPointEditor, charts: ChartEditor, resources: ResourceEditor };

export default function ChildEditorScreen() {
  const { childEdit } = useChildEdit();
  // A link reaches this route without a draft.
  if (!childEdit) return <Redirect href="/" />;
  const Editor = EDITORS[childEdit.listName];
  return <Editor record={childEdit.record} draft={childEdit.draft} />;
}
