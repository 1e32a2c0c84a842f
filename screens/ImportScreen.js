// Imports a workspace file.
import { useState } from 'react';
import { router } from 'expo-router';
import { useDispatch } from 'react-redux';
import { Banner, Button, Screen, Text } from '../components/kit';
import { useServices } from '../contexts/ServicesContext';
import { t } from '../locales';
import { importWorkspace, readWorkspaceFile } from '../store/workspaceImport';

export default function ImportScreen() {
  const dispatch = useDispatch();
  const { pickFile } = useServices();
  const [{ workspace, error }, setResult] = useState({});

  async function chooseFile() {
    try {
      const file = await pickFile();
      if (file) setResult({ workspace: await dispatch(readWorkspaceFile(file.uri)) });
    } catch (readError) {
      setResult({ error: readError });
    }
  }

  async function confirmImport() {
    if (await dispatch(importWorkspace(workspace))) router.dismissTo('/');
  }

  return (
    <Screen title={t('import.title')}>
      <Button variant="secondary" label={t('import.chooseFile')} onPress={chooseFile} />
      {error && <Banner tone="danger" message={`${error.path} ${error.message}`} />}
      {workspace && <Text variant="header">{workspace.name}</Text>}
      {workspace && <Button label={t('import.confirm')} onPress={confirmImport} />}
    </Screen>
  );
}
