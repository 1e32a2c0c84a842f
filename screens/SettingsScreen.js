// The Settings tab.
import { router } from 'expo-router';
import { useDispatch, useSelector } from 'react-redux';
import { Row, Screen, Section, SwitchRow } from '../components/kit';
import { t } from '../locales';
import { selectDemoWorkspace } from '../store/selectors';
import { selectSettings, updateSettings } from '../store/settings';

export default function SettingsScreen() {
  const dispatch = useDispatch();
  const { isDemoMode } = useSelector(selectSettings);
  const hasDemo = useSelector(selectDemoWorkspace) !== null;
  return (
    <Screen isTab title={t('settings.title')}>
      <Section title={t('settings.configuration')}>
        <Row
          icon="server-outline"
          label={t('settings.connections')}
          description={t('settings.connectionsHint')}
          onPress={() => router.push('/connections')}
        />
        <Row
          icon="qr-code-outline"
          label={t('settings.codeSheet')}
          description={t('settings.codeSheetHint')}
          onPress={() => router.push('/code-sheet')}
        />
        {isDemoMode && (
          <Row
            icon="scan-outline"
            label={t('settings.sampleCodes')}
            description={t('settings.sampleCodesHint')}
            onPress={() => router.push('/sample-codes')}
          />
        )}
        <Row
          icon="download-outline"
          label={t('import.title')}
          description={t('settings.importHint')}
          onPress={() => router.push('/import')}
        />
        {hasDemo && (
          <SwitchRow
            icon="flask-outline"
            label={t('settings.demoMode')}
            value={isDemoMode}
            onValueChange={(value) => dispatch(updateSettings({ isDemoMode: value }))}
          />
        )}
      </Section>
    </Screen>
  );
}
