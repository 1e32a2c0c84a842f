// Asks before an action. Render it only while it is open.
import { t } from '../../locales';
import { Dialog } from './Dialog';
import { Text } from './Text';

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = t('common.cancel'),
  isDestructive,
  onConfirm,
  onCancel,
}) {
  const actions = [
    { label: cancelLabel, variant: 'neutral', onPress: onCancel },
    { label: confirmLabel, variant: isDestructive ? 'danger' : 'primary', onPress: onConfirm },
  ];
  return (
    <Dialog title={title} actions={actions} onClose={onCancel}>
      <Text color="supporting">{message}</Text>
    </Dialog>
  );
}
