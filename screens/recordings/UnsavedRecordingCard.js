// Offers to save again a recording whose file could not be moved into app storage.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Banner, Button, Card, ConfirmDialog, showToast } from '../../components/kit';
import { t } from '../../locales';
import {
  discardUnsavedRecording,
  retrySavingRecording,
  selectRecorder,
} from '../../store/recorder';
import { showSavedToast, useCaptureAction } from './captureFeedback';

export default function UnsavedRecordingCard({ style }) {
  const dispatch = useDispatch();
  const { status, unsavedRecording } = useSelector(selectRecorder);
  const [isConfirming, setIsConfirming] = useState(false);
  const [discardRecording] = useCaptureAction(() => {
    setIsConfirming(false);
    return dispatch(discardUnsavedRecording());
  }, 'deleteFailed');
  if (!unsavedRecording) return null;

  async function retrySaving() {
    const captureId = unsavedRecording.capture.id;
    const isSaved = await dispatch(retrySavingRecording());
    if (isSaved) showSavedToast({ title: t('recorder.recordingSaved'), captureId });
    else showToast({ tone: 'danger', title: t('recorder.notSavedTitle') });
  }

  const isSaving = status === 'saving';
  return (
    <View style={style}>
      <Card style={styles.card}>
        <Banner tone="danger" message={t('recorder.notSaved')} />
        <View style={styles.actions}>
          <Button
            variant="secondaryDanger"
            label={t('recorder.discard')}
            disabled={isSaving}
            onPress={() => setIsConfirming(true)}
            style={styles.action}
          />
          <Button
            label={t('common.retry')}
            isBusy={isSaving}
            onPress={retrySaving}
            style={styles.action}
          />
        </View>
      </Card>
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('recorder.discardTitle')}
          message={t('recorder.discardMessage')}
          confirmLabel={t('recorder.discard')}
          cancelLabel={t('recorder.keep')}
          onConfirm={discardRecording}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, padding: 8 },
  actions: { flexDirection: 'row', gap: 8 },
  action: { flex: 1 },
});
