// The open workspace, the role and demo mode.
import { router } from 'expo-router';
import { useSelector } from 'react-redux';
import { Row, Section } from '../../components/kit';
import { t } from '../../locales';
import { selectIsConfigurator } from '../../store/role';
import {
  selectActiveWorkspace,
  selectDemoWorkspace,
  selectWorkspaces,
} from '../../store/selectors';
import SettingSwitch from './SettingSwitch';

export default function WorkspaceSection() {
  const workspace = useSelector(selectActiveWorkspace);
  const hasOwnWorkspace = useSelector(selectWorkspaces).length > 0;
  const hasDemo = useSelector(selectDemoWorkspace) !== null;
  const isConfigurator = useSelector(selectIsConfigurator);

  // With no workspace of its own, leaving the demo leads to setup, where the floor role can do nothing.
  const isDemoLocked = !isConfigurator && !hasOwnWorkspace;
  const demoLockProps = isDemoLocked && { disabled: true, description: t('settings.demoLocked') };

  return (
    <Section title={t('settings.thisPhone')}>
      <Row
        icon="business-outline"
        label={t('settings.workspace')}
        description={workspace?.name}
        onPress={() => router.navigate('/workspaces')}
      />
      <Row
        icon={isConfigurator ? 'lock-open-outline' : 'lock-closed-outline'}
        label={t('settings.role')}
        description={t(isConfigurator ? 'settings.configuratorHint' : 'settings.floorHint')}
        onPress={() => router.navigate('/pin')}
      />
      {hasDemo && <SettingSwitch setting="isDemoMode" icon="flask-outline" {...demoLockProps} />}
      {workspace?.isDemo && (
        <Row
          icon="barcode-outline"
          label={t('settings.sampleCodes')}
          description={t('settings.sampleCodesHint')}
          onPress={() => router.navigate('/sample-codes')}
        />
      )}
    </Section>
  );
}
