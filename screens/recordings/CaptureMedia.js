// Plays a recording or shows a snapshot.
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Image } from 'expo-image';
import { Banner } from '../../components/kit';
import { RADII } from '../../constants/layout';
import { MEDIA_BACKGROUND_COLOR } from '../../constants/recording';
import { useServices } from '../../contexts/ServicesContext';
import { useFileUri } from '../../hooks/useFileUri';
import { t } from '../../locales';

/** `heightRatio` is its height as a fraction of the window's. */
export default function CaptureMedia({ capture, heightRatio }) {
  const { VideoPlayer } = useServices();
  const { height } = useWindowDimensions();
  const { uri, isMissing } = useFileUri(capture.localPath);
  if (isMissing) return <Banner tone="danger" message={t('recordings.fileMissing')} />;

  return (
    <View style={[styles.frame, { height: height * heightRatio }]}>
      {uri && capture.kind === 'video' && <VideoPlayer uri={uri} style={styles.media} />}
      {uri && capture.kind === 'snapshot' && (
        <Image
          accessible
          source={{ uri }}
          accessibilityLabel={capture.title}
          contentFit="contain"
          style={styles.media}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: RADII.control,
    backgroundColor: MEDIA_BACKGROUND_COLOR,
  },
  media: { width: '100%', height: '100%' },
});
