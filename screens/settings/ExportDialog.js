// Says what an export holds, then shares it.
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Banner, Dialog, Text } from '../../components/kit';
import { t } from '../../locales';
import { logDiagnostic } from '../../store/diagnostics';
import { exportWorkspace } from '../../store/workspaceExport';
import { WorkspaceFileError } from '../../utils/workspaceFile/WorkspaceFileError';

export default function ExportDialog({ onClose }) {
  const dispatch = useDispatch();
  const [{ isBusy, errorMessage }, setStatus] = useState({});

  // The dialog stays open meanwhile: iOS would close the share sheet with the dialog under it.
  async function shareExport() {
    setStatus({ isBusy: true });
    try {
      await dispatch(exportWorkspace());
      onClose();
    } catch (error) {
      dispatch(logDiagnostic('export', error.message));
      setStatus({
        errorMessage: error instanceof WorkspaceFileError ? error.message : t('export.failed'),
      });
    }
  }

  const actions = [
    { label: t('common.cancel'), variant: 'neutral', onPress: onClose },
    { label: t('export.confirm'), isBusy, onPress: shareExport },
  ];
  return (
    <Dialog title={t('export.title')} actions={actions} onClose={onClose}>
      <Text color="supporting">{t('export.content')}</Text>
      <Banner tone="info" message={t('export.omissions')} />
      {Boolean(errorMessage) && <Banner tone="danger" message={errorMessage} />}
    </Dialog>
  );
}
