// The ways to send a capture: as a link, as a file, or to the gallery.
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button, Section, showToast } from '../../components/kit';
import { UploadBadge } from '../../components/recordings/UploadBadge';
import { GAP } from '../../constants/layout';
import { useServices } from '../../contexts/ServicesContext';
import { useUploadStatus } from '../../hooks/useUploadStatus';
import { t } from '../../locales';
import { shareCaptureFile } from '../../store/captureFiles';
import { useCaptureAction } from './captureFeedback';
import LinkSharing from './LinkSharing';

export default function ShareSection({ capture }) {
  const dispatch = useDispatch();
  const services = useServices();
  const status = useUploadStatus(capture);
  const [shareFile, isSharing] = useCaptureAction(
    () => dispatch(shareCaptureFile(capture)),
    'shareFailed',
  );
  const [saveToGallery, isSaving] = useCaptureAction(async () => {
    await services.saveToGallery(capture.localPath);
    showToast({ tone: 'success', title: t('recordings.savedToGallery') });
  }, 'galleryFailed');

  return (
    <Section title={t('common.share')} gap={GAP}>
      <UploadBadge isLarge status={status} style={styles.badge} />
      <LinkSharing capture={capture} status={status} />
      <Button
        variant="secondary"
        icon="share-outline"
        label={t('recordings.shareFile')}
        isBusy={isSharing}
        onPress={shareFile}
      />
      <Button
        variant="secondary"
        icon="images-outline"
        label={t('recordings.saveToGallery')}
        isBusy={isSaving}
        onPress={saveToGallery}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start' },
});
