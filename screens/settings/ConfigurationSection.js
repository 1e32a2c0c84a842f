// The configurator's rows of Settings.
import { useState } from 'react';
import { router } from 'expo-router';
import { useSelector } from 'react-redux';
import { Row, Section } from '../../components/kit';
import { t } from '../../locales';
import { selectCanEdit } from '../../store/access';
import { selectSettings } from '../../store/settings';
import ExportDialog from './ExportDialog';
import PollIntervalDialog from './PollIntervalDialog';

export default function ConfigurationSection() {
  const canEdit = useSelector(selectCanEdit);
  const { defaultPollSeconds } = useSelector(selectSettings);
  const [dialogName, setDialogName] = useState();
  const closeDialog = () => setDialogName(undefined);

  return (
    <Section title={t('settings.configuration')}>
      {canEdit && (
        <Row
          icon="server-outline"
          label={t('settings.connections')}
          description={t('settings.connectionsHint')}
          onPress={() => router.navigate('/connections')}
        />
      )}
      <Row
        icon="qr-code-outline"
        label={t('settings.codeSheet')}
        description={t('settings.codeSheetHint')}
        onPress={() => router.navigate('/code-sheet')}
      />
      <Row
        icon="download-outline"
        label={t('import.title')}
        description={t('settings.importHint')}
        onPress={() => router.navigate('/import')}
      />
      {canEdit && (
        <Row
          icon="share-outline"
          label={t('export.confirm')}
          description={t('settings.exportHint')}
          onPress={() => setDialogName('export')}
        />
      )}
      <Row
        icon="timer-outline"
        label={t('settings.pollInterval')}
        description={t('settings.pollIntervalValue', { count: defaultPollSeconds })}
        onPress={() => setDialogName('pollInterval')}
      />
      {dialogName === 'export' && <ExportDialog onClose={closeDialog} />}
      {dialogName === 'pollInterval' && <PollIntervalDialog onClose={closeDialog} />}
    </Section>
  );
}
