// Edits the note of a capture. `onSubmit` receives the trimmed text, or undefined for a blank one.
import { useState } from 'react';
import { MAX_TEXT_LENGTH } from '../../constants/model';
import { t } from '../../locales';
import { createTextSchema, makeOptional } from '../../utils/schemaFields';
import { Dialog, TextField } from '../kit';

const noteSchema = makeOptional(createTextSchema(MAX_TEXT_LENGTH));

export function NoteDialog({ initialNote = '', onSubmit, onCancel }) {
  const [text, setText] = useState(initialNote);
  const { data: note, error } = noteSchema.safeParse(text);
  const submitNote = () => !error && onSubmit(note);

  const actions = [
    { label: t('common.cancel'), variant: 'neutral', onPress: onCancel },
    { label: t('common.save'), disabled: Boolean(error), onPress: submitNote },
  ];
  // Android's Back button saves, so only Cancel drops what was typed.
  return (
    <Dialog
      title={t(initialNote ? 'recordings.editNote' : 'recordings.addNote')}
      actions={actions}
      onClose={submitNote}
    >
      <TextField
        autoFocus
        multiline
        label={t('recordings.note')}
        hint={t('recordings.noteHint')}
        value={text}
        error={error?.issues[0].message}
        onChangeText={setText}
      />
    </Dialog>
  );
}
