// Asks for a name, then creates and opens the workspace.
import { useDispatch } from 'react-redux';
import { PromptDialog } from '../components/kit';
import { t } from '../locales';
import { createWorkspace } from '../store/createWorkspace';

export default function CreateWorkspaceDialog({ onClose }) {
  const dispatch = useDispatch();

  function submitName(name) {
    onClose();
    dispatch(createWorkspace(name));
  }

  return (
    <PromptDialog
      title={t('setup.create')}
      label={t('setup.workspaceName')}
      placeholder={t('setup.workspaceNamePlaceholder')}
      submitLabel={t('common.create')}
      onSubmit={submitName}
      onCancel={onClose}
    />
  );
}
