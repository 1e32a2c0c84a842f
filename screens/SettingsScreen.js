// The Settings tab.
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Row, Screen, Section, SegmentedControl, Text, showToast } from '../components/kit';
import { GAP } from '../constants/layout';
import { useServices } from '../contexts/ServicesContext';
import { t } from '../locales';
import { shareDiagnostics } from '../store/diagnostics';
import { selectIsConfigurator } from '../store/role';
import { selectSettings, updateSettings } from '../store/settings';
import ConfigurationSection from './settings/ConfigurationSection';
import SettingSwitch from './settings/SettingSwitch';
import WorkspaceSection from './settings/WorkspaceSection';

const THEMES = ['system', 'light', 'dark'];

function ThemeSection() {
  const dispatch = useDispatch();
  const { theme } = useSelector(selectSettings);
  return (
    <Section title={t('settings.theme')} gap={GAP}>
      <SegmentedControl
        label={t('settings.theme')}
        options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
        value={theme}
        onChange={(value) => dispatch(updateSettings({ theme: value }))}
      />
    </Section>
  );
}

function SupportSection() {
  const dispatch = useDispatch();
  const { isDiagnosticsEnabled } = useSelector(selectSettings);

  function shareLog() {
    dispatch(shareDiagnostics()).catch(() =>
      showToast({
        tone: 'danger',
        title: t('settings.shareLogFailed'),
        message: t('settings.shareFailedHint'),
      }),
    );
  }

  return (
    <Section title={t('settings.support')}>
      <SettingSwitch setting="isDiagnosticsEnabled" icon="pulse-outline" />
      {isDiagnosticsEnabled && (
        <Row icon="share-outline" label={t('settings.shareLog')} onPress={shareLog} />
      )}
    </Section>
  );
}

export default function SettingsScreen() {
  const { appVersion } = useServices();
  const isConfigurator = useSelector(selectIsConfigurator);
  return (
    <Screen isTab title={t('tabs.settings')}>
      <WorkspaceSection />
      {isConfigurator && <ConfigurationSection />}
      <Section title={t('settings.preferences')}>
        <SettingSwitch setting="isSoundEnabled" icon="volume-medium-outline" />
        <SettingSwitch setting="isVibrationEnabled" icon="phone-portrait-outline" />
        <SettingSwitch setting="isWifiOnly" icon="wifi-outline" />
      </Section>
      <ThemeSection />
      <SupportSection />
      <Text variant="caption" color="supporting" style={styles.version}>
        {t('settings.version', { version: appVersion })}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ version: { padding: GAP, textAlign: 'center' } });
