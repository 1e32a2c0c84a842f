// Plays a recording or shows a snapshot.
import { View, useWindowDimensions } from 'react-native';
import { Image } from 'expo-image';
import { Banner } from '../../components/kit';
import { RADII } from '../../constants/layout';
import { useServices } from '../../contexts/ServicesContext';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useFileUri } from '../../hooks/useFileUri';
import { t } from '../../locales';

/** `heightRatio` is its height as a fraction of the window's. */
export default function CaptureMedia({ capture, heightRatio }) {
  const styles = useStyles();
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

const useStyles = createThemedStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: RADII.control,
    backgroundColor: colors.border,
  },
  media: { width: '100%', height: '100%' },
}));
