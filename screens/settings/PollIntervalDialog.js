// Edits the poll interval that a new data point starts with.
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Dialog, TextField } from '../../components/kit';
import { t } from '../../locales';
import { selectSettings, updateSettings } from '../../store/settings';
import { pollSecondsSchema } from '../../utils/schema';

export default function PollIntervalDialog({ onClose }) {
  const dispatch = useDispatch();
  const { defaultPollSeconds } = useSelector(selectSettings);
  const [text, setText] = useState(String(defaultPollSeconds));
  const [error, setError] = useState();

  function saveInterval() {
    const result = pollSecondsSchema.safeParse(text.trim());
    if (!result.success) {
      setError(result.error.issues[0].message);
      return;
    }
    dispatch(updateSettings({ defaultPollSeconds: result.data }));
    onClose();
  }

  const actions = [
    { label: t('common.cancel'), variant: 'neutral', onPress: onClose },
    { label: t('common.save'), onPress: saveInterval },
  ];
  return (
    <Dialog title={t('settings.pollInterval')} actions={actions} onClose={onClose}>
      <TextField
        autoFocus
        selectTextOnFocus
        inputMode="numeric"
        label={t('settings.pollSeconds')}
        hint={t('settings.pollSecondsHint')}
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={saveInterval}
      />
    </Dialog>
  );
}
