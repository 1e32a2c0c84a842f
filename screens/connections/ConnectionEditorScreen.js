// Adds a connection, or edits the one that the `connectionId` parameter names.
import { useState } from 'react';
import { useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import {
  FormPicker,
  FormSection,
  FormTextField,
  URL_INPUT,
  buildOptions,
} from '../../components/form';
import { Banner, Button } from '../../components/kit';
import { PROTOCOLS } from '../../constants/model';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useTestResult } from '../../hooks/useTestResult';
import { t } from '../../locales';
import {
  deleteConnection,
  saveConnection,
  selectConnection,
  selectConnectionUsage,
} from '../../store/connections';
import { setConnectionStatus } from '../../store/connectionStatus';
import { readOnce } from '../../store/testReads';
import { connectionFormSchema } from '../../utils/formSchemas';
import EditGate from '../EditGate';
import EditorScreen from '../editors/EditorScreen';
import NotFoundScreen from '../NotFoundScreen';
import BlockedDeleteButton from './BlockedDeleteButton';
import GatewayKeyField from './GatewayKeyField';

const TESTED_FIELDS = ['baseUrl', 'key', 'isKeyRemoved'];

export default function ConnectionEditorScreen() {
  const { connectionId } = useLocalSearchParams();
  // The first value is kept, so the form stays on screen while it closes after a deletion.
  const [connection] = useState(useSelector((state) => selectConnection(state, connectionId)));
  const title = t(connectionId ? 'connections.editTitle' : 'connections.newTitle');

  if (connectionId && !connection) return <NotFoundScreen />;
  return (
    <EditGate title={title}>
      <ConnectionForm title={title} connection={connection} />
    </EditGate>
  );
}

function ConnectionForm({ title, connection }) {
  const dispatch = useDispatch();
  const usage = useSelector((state) => selectConnectionUsage(state, connection?.id));
  const form = useEditorForm(connectionFormSchema, {
    protocol: PROTOCOLS[0],
    isKeyRemoved: false,
    ...connection,
  });
  const { isTesting, result, runTest } = useTestResult(
    useWatch({ control: form.control, name: TESTED_FIELDS }),
  );

  function testValues(values) {
    runTest(() => dispatch(readOnce({ ...connection, ...values })));
  }

  async function saveValues(values) {
    const savedConnection = await dispatch(saveConnection({ id: connection?.id, ...values }));
    if (result) dispatch(setConnectionStatus(savedConnection, result.status, result.message));
  }

  const isInUse = usage.length > 0;
  const deletion = connection && {
    label: t('connections.delete'),
    title: t('editor.deleteTitle', { name: connection.name }),
    message: t('connections.deleteMessage'),
    confirmLabel: t('common.delete'),
    onDelete: () => dispatch(deleteConnection(connection.id)),
  };
  return (
    <EditorScreen title={title} form={form} deletion={!isInUse && deletion} onSubmit={saveValues}>
      <FormSection title={t('connections.gateway')}>
        <FormTextField
          name="name"
          label={t('editor.name')}
          placeholder={t('connections.namePlaceholder')}
        />
        <FormTextField
          name="baseUrl"
          label={t('connections.baseUrl')}
          hint={t('connections.baseUrlHint')}
          {...URL_INPUT}
        />
        <FormPicker
          name="protocol"
          label={t('connections.protocol')}
          options={buildOptions(PROTOCOLS, 'protocols')}
        />
        <GatewayKeyField connection={connection} />
        <Button
          label={t('connections.test')}
          icon="pulse-outline"
          variant="secondary"
          isBusy={isTesting}
          onPress={form.handleSubmit(testValues)}
        />
        {result?.status === 'ok' && <Banner tone="success" message={t('connections.testPassed')} />}
        {result?.status === 'failed' && <Banner message={result.message} />}
      </FormSection>
      {isInUse && <BlockedDeleteButton usage={usage} />}
    </EditorScreen>
  );
}
