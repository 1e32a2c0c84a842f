// The date, size, name and note of a capture.
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { PromptDialog, Row, Section } from '../../components/kit';
import { NoteDialog } from '../../components/recordings/NoteDialog';
import { t } from '../../locales';
import { updateCapture } from '../../store/captures';
import { describeCaptureFormat, formatCaptureDate, formatFileSize } from '../../utils/captureText';

export default function DetailsSection({ capture }) {
  const dispatch = useDispatch();
  const [editedField, setEditedField] = useState();
  const closeDialog = () => setEditedField(undefined);

  function saveField(value) {
    dispatch(updateCapture({ id: capture.id, [editedField]: value }));
    closeDialog();
  }

  return (
    <Section title={t('recordings.details')}>
      <Row
        icon="time-outline"
        tone="supporting"
        label={formatCaptureDate(capture.createdAt)}
        description={`${describeCaptureFormat(capture)} · ${formatFileSize(capture.sizeBytes)}`}
      />
      <Row icon="text-outline" label={t('common.rename')} onPress={() => setEditedField('title')} />
      <Row
        icon="document-text-outline"
        label={t(capture.note ? 'recordings.editNote' : 'recordings.addNote')}
        description={capture.note}
        onPress={() => setEditedField('note')}
      />
      {editedField === 'title' && (
        <PromptDialog
          title={t('common.rename')}
          label={t('recordings.name')}
          initialValue={capture.title}
          submitLabel={t('common.save')}
          onSubmit={saveField}
          onCancel={closeDialog}
        />
      )}
      {editedField === 'note' && (
        <NoteDialog initialNote={capture.note} onSubmit={saveField} onCancel={closeDialog} />
      )}
    </Section>
  );
}
