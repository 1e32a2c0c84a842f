// Plays a stopped recording, with Save or Discard. The recording is already stored, so every way
// out of this dialog except a confirmed Discard keeps it.
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Banner, Dialog, Text } from '../../components/kit';
import { t } from '../../locales';
import { deleteCapture } from '../../store/captureFiles';
import { selectCapture } from '../../store/captures';
import { showSavedToast, useCaptureAction } from '../recordings/captureFeedback';
import CaptureMedia from '../recordings/CaptureMedia';
import { useRecorder } from './RecorderContext';

export default function PreviewDialog({ captureId, stopReason }) {
  const dispatch = useDispatch();
  const { recording, tools } = useRecorder();
  const capture = useSelector((state) => selectCapture(state, captureId));
  const [isConfirming, setIsConfirming] = useState(false);
  const [discardRecording, isDiscarding] = useCaptureAction(async () => {
    await dispatch(deleteCapture(capture));
    recording.closePreview();
  }, 'deleteFailed');
  if (!capture) return null;

  function keepRecording() {
    recording.closePreview();
    tools.close();
    showSavedToast({ title: t('recorder.recordingSaved'), captureId });
  }

  // Both steps share one Dialog, because iOS cannot present a modal while it dismisses another.
  if (isConfirming) {
    const cancelDiscard = () => setIsConfirming(false);
    const actions = [
      { label: t('recorder.keep'), variant: 'neutral', onPress: cancelDiscard },
      {
        label: t('recorder.discard'),
        variant: 'danger',
        isBusy: isDiscarding,
        onPress: discardRecording,
      },
    ];
    return (
      <Dialog title={t('recorder.discardTitle')} actions={actions} onClose={cancelDiscard}>
        <Text color="supporting">{t('recorder.discardMessage')}</Text>
      </Dialog>
    );
  }

  const actions = [
    {
      label: t('recorder.discard'),
      variant: 'secondaryDanger',
      onPress: () => setIsConfirming(true),
    },
    { label: t('common.save'), onPress: keepRecording },
  ];
  return (
    <Dialog title={t('recorder.preview')} actions={actions} onClose={keepRecording}>
      {stopReason !== 'requested' && (
        <Banner tone="info" message={t(`recorder.stopReasons.${stopReason}`)} />
      )}
      <CaptureMedia capture={capture} heightRatio={0.55} />
    </Dialog>
  );
}
