// Scan without a camera picture. `status` is 'denied' or 'unavailable'.
import { t } from '../../locales';
import { Button, EmptyState, Screen } from '../kit';

export function CameraFallback({ status, workspaceName, actions, onOpenSettings, onRetry }) {
  return (
    <Screen isTab isScrollable={false} title={t('tabs.scan')} subtitle={workspaceName}>
      <EmptyState
        icon="camera-outline"
        title={t(`scan.${status}Title`)}
        message={t(`scan.${status}`)}
      >
        {status === 'denied' && <Button label={t('scan.openSettings')} onPress={onOpenSettings} />}
        {actions.map((action) => (
          <Button key={action.label} variant="secondary" {...action} />
        ))}
        {status === 'unavailable' && (
          <Button variant="plain" label={t('common.retry')} onPress={onRetry} />
        )}
      </EmptyState>
    </Screen>
  );
}
