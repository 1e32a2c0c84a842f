// Edits the poll interval that a new data point starts with.
import { useDispatch, useSelector } from 'react-redux';
import { PromptDialog } from '../../components/kit';
import { t } from '../../locales';
import { selectSettings, updateSettings } from '../../store/settings';
import { pollSecondsSchema } from '../../utils/schema';

export default function PollIntervalDialog({ onClose }) {
  const dispatch = useDispatch();
  const { defaultPollSeconds } = useSelector(selectSettings);

  function saveInterval(pollSeconds) {
    dispatch(updateSettings({ defaultPollSeconds: pollSeconds }));
    onClose();
  }

  return (
    <PromptDialog
      selectTextOnFocus
      inputMode="numeric"
      title={t('settings.pollInterval')}
      label={t('settings.pollSeconds')}
      hint={t('settings.pollSecondsHint')}
      schema={pollSecondsSchema}
      initialValue={String(defaultPollSeconds)}
      submitLabel={t('common.save')}
      onSubmit={saveInterval}
      onCancel={onClose}
    />
  );
}
