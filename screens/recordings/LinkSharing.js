// Uploads a capture and shares its link, with the actions that fit the state of the upload.
import { useDispatch, useSelector } from 'react-redux';
import { Banner, Button, Text } from '../../components/kit';
import { ProgressBar } from '../../components/recordings/ProgressBar';
import { useServices } from '../../contexts/ServicesContext';
import { t } from '../../locales';
import { allowMobileData, cancelUpload, queueUpload } from '../../store/uploads/queue';
import { selectUploadRestriction } from '../../store/uploads/status';
import { buildLinkMessage, formatCaptureDate } from '../../utils/captureText';
import { useCaptureAction } from './captureFeedback';

function Hint({ children }) {
  return (
    <Text variant="note" color="supporting">
      {children}
    </Text>
  );
}

/** A button that queues the upload, or the reason why `capture` cannot be uploaded. */
function UploadButton({ capture, hint, ...buttonProps }) {
  const dispatch = useDispatch();
  const restriction = useSelector((state) => selectUploadRestriction(state, capture));
  if (restriction) return <Banner tone="info" message={t(`uploadErrors.${restriction}`)} />;
  return (
    <>
      {hint}
      <Button onPress={() => dispatch(queueUpload(capture.id))} {...buttonProps} />
    </>
  );
}

function RunningUpload({ capture, status }) {
  const dispatch = useDispatch();
  return (
    <>
      {status.phase === 'waitingForWifi' ? (
        <>
          <Hint>{t('uploads.wifiHint')}</Hint>
          <Button
            label={t('uploads.sendNow')}
            onPress={() => dispatch(allowMobileData(capture.id))}
          />
        </>
      ) : (
        <>
          <ProgressBar label={t('uploads.progress')} percent={status.percent} />
          <Hint>{t('uploads.keepOpenHint')}</Hint>
        </>
      )}
      <Button
        variant="neutral"
        label={t('uploads.cancel')}
        onPress={() => dispatch(cancelUpload(capture))}
      />
    </>
  );
}

function FinishedUpload({ capture }) {
  const { shareText } = useServices();
  const [shareLink] = useCaptureAction(() => shareText(buildLinkMessage(capture)), 'shareFailed');
  const date = formatCaptureDate(capture.uploadedAt);
  return (
    <>
      <Text selectable variant="mono">
        {capture.remoteUrl}
      </Text>
      <Button icon="link" label={t('uploads.shareLink')} onPress={shareLink} />
      <Hint>{t('uploads.uploadedHint', { date })}</Hint>
    </>
  );
}

export default function LinkSharing({ capture, status }) {
  switch (capture.uploadState) {
    case 'uploading':
      return <RunningUpload capture={capture} status={status} />;
    case 'uploaded':
      return (
        <>
          <FinishedUpload capture={capture} />
          <UploadButton
            capture={capture}
            variant="secondary"
            icon="cloud-upload-outline"
            label={t('uploads.uploadAgain')}
          />
        </>
      );
    case 'failed':
      return (
        <>
          <UploadButton
            capture={capture}
            hint={<Banner tone="danger" message={t(`uploadErrors.${capture.uploadErrorCode}`)} />}
            icon="refresh"
            label={t('common.retry')}
          />
          {Boolean(capture.remoteUrl) && <FinishedUpload capture={capture} />}
        </>
      );
    default:
      return (
        <UploadButton
          capture={capture}
          hint={<Hint>{t('uploads.hint')}</Hint>}
          icon="link"
          label={t('uploads.shareViaLink')}
        />
      );
  }
}
