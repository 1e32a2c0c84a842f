// The EditorScreen of a data point, chart or resource. Done and Remove change only the POI's draft.
import { useChildEdit } from '../../contexts/ChildEditContext';
import { t } from '../../locales';
import EditorScreen from '../editors/EditorScreen';

export default function ChildForm({ form, children }) {
  const { listName, record, draft, onApply, onRemove } = useChildEdit().childEdit;
  const strings = t(`poiEditor.${listName}`);
  const { isDirty } = form.formState;

  function applyValues(values) {
    // Applying an unchanged record would mark the POI as changed.
    if (isDirty || !record) onApply(values);
  }

  const deletion = record && {
    label: strings.remove,
    title: t('editor.removeTitle', { name: record.label ?? record.title }),
    message: strings.removeMessage,
    confirmLabel: t('editor.remove'),
    onDelete: onRemove,
  };
  return (
    <EditorScreen
      title={record ? strings.editTitle : strings.newTitle}
      subtitle={draft.name}
      form={form}
      submitLabel={t('common.done')}
      deletion={deletion}
      onSubmit={applyValues}
    >
      {children}
    </EditorScreen>
  );
}
