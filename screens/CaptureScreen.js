// One recording or snapshot: play, share, rename, add a note and delete.
import { useState } from 'react';
import { useLocalSearchParams } from 'expo-router';
import { useDispatch, useSelector } from 'react-redux';
import { Button, ConfirmDialog, Screen, goBack } from '../components/kit';
import { t } from '../locales';
import { deleteCapture } from '../store/captureFiles';
import { selectVisibleCaptures } from '../store/captures';
import NotFoundScreen from './NotFoundScreen';
import { useCaptureAction } from './recordings/captureFeedback';
import CaptureMedia from './recordings/CaptureMedia';
import DetailsSection from './recordings/DetailsSection';
import ShareSection from './recordings/ShareSection';

export default function CaptureScreen() {
  const dispatch = useDispatch();
  const { id } = useLocalSearchParams();
  const capture = useSelector(selectVisibleCaptures).find((candidate) => candidate.id === id);
  // undefined, 'confirming' or 'confirmed'.
  const [deletionStep, setDeletionStep] = useState();
  const [confirmDeletion, isDeleting] = useCaptureAction(async () => {
    setDeletionStep('confirmed');
    await dispatch(deleteCapture(capture));
    goBack();
  }, 'deleteFailed');

  if (!capture) {
    // After a deletion the screen stays mounted for its closing animation.
    if (deletionStep === 'confirmed') return null;
    return (
      <NotFoundScreen title={t('recordings.notFoundTitle')} message={t('recordings.notFound')} />
    );
  }
  return (
    <Screen title={capture.title} subtitle={capture.poiName}>
      <CaptureMedia capture={capture} heightRatio={0.55} />
      <ShareSection capture={capture} />
      <DetailsSection capture={capture} />
      <Button
        variant="secondaryDanger"
        icon="trash-outline"
        label={t('common.delete')}
        isBusy={isDeleting}
        onPress={() => setDeletionStep('confirming')}
      />
      {deletionStep === 'confirming' && (
        <ConfirmDialog
          isDestructive
          title={t(`recordings.deleteTitles.${capture.kind}`)}
          message={t(
            capture.remoteUrl ? 'recordings.deleteUploadedMessage' : 'recordings.deleteMessage',
          )}
          confirmLabel={t('common.delete')}
          onConfirm={confirmDeletion}
          onCancel={() => setDeletionStep(undefined)}
        />
      )}
    </Screen>
  );
}
