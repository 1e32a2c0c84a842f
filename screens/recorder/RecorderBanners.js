// The recorder's warnings and errors.
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/kit';
import { useServices } from '../../contexts/ServicesContext';
import { t } from '../../locales';
import { selectIsNearTimeLimit, selectRecorder } from '../../store/recorder';
import UnsavedRecordingCard from '../recordings/UnsavedRecordingCard';
import { useRecorder } from './RecorderContext';

// A banner covers values and appears in the video, so the user can remove it.
function DismissibleBanner(props) {
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed) return null;
  return (
    <Banner actionLabel={t('recorder.dismiss')} onAction={() => setIsDismissed(true)} {...props} />
  );
}

export default function RecorderBanners() {
  const { haptics } = useServices();
  const { tools, snapshot } = useRecorder();
  const { status, hasAudio } = useSelector(selectRecorder);
  const isNearTimeLimit = useSelector(selectIsNearTimeLimit);
  const isMicrophoneDenied = status === 'recording' && tools.isMicrophoneOn && !hasAudio;

  useEffect(() => {
    if (isNearTimeLimit) haptics.signalWarning();
  }, [haptics, isNearTimeLimit]);

  return (
    <>
      <UnsavedRecordingCard />
      {snapshot.isConfirmationVisible && (
        <Banner tone="success" message={t('recorder.snapshotSaved')} />
      )}
      {Boolean(tools.errorMessage) && (
        <Banner
          tone="danger"
          message={tools.errorMessage}
          actionLabel={t('recorder.dismiss')}
          onAction={() => tools.update({ errorMessage: undefined })}
        />
      )}
      {isMicrophoneDenied && <DismissibleBanner message={t('recorder.microphoneDenied')} />}
      {isNearTimeLimit && <DismissibleBanner message={t('recorder.timeWarning')} />}
    </>
  );
}
