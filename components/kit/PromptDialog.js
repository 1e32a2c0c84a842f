// Asks for one value, by default a name. Render it only while it is open; `onSubmit` receives what
// `schema` makes of the trimmed text.
import { useState } from 'react';
import { t } from '../../locales';
import { nameSchema } from '../../utils/schema';
import { Dialog } from './Dialog';
import { TextField } from './TextField';

export function PromptDialog({
  title,
  schema = nameSchema,
  initialValue = '',
  submitLabel,
  onSubmit,
  onCancel,
  ...fieldProps
}) {
  const [text, setText] = useState(initialValue);
  const [error, setError] = useState();

  function submitText() {
    const result = schema.safeParse(text.trim());
    if (result.success) onSubmit(result.data);
    else setError(result.error.issues[0].message);
  }

  const actions = [
    { label: t('common.cancel'), variant: 'neutral', onPress: onCancel },
    { label: submitLabel, onPress: submitText },
  ];
  return (
    <Dialog title={title} actions={actions} onClose={onCancel}>
      <TextField
        autoFocus
        {...fieldProps}
        value={text}
        error={error}
        enterKeyHint="done"
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
    </Dialog>
  );
}
