// The camera's picture-in-picture. It starts with the back camera, which faces the machine.
import { useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { RADII } from '../../constants/layout';
import { MEDIA_BACKGROUND_COLOR } from '../../constants/recording';
import { useServices } from '../../contexts/ServicesContext';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { t } from '../../locales';
import { IconButton } from '../kit';

// The short side of the picture as a fraction of the window's. It leaves room for the pen's controls.
const SIZE_RATIO = 0.46;
const ASPECT_RATIO = 4 / 3;

function getInsetSize({ width, height }) {
  const shortSide = Math.min(width, height) * SIZE_RATIO;
  const longSide = shortSide * ASPECT_RATIO;
  return width > height
    ? { width: longSide, height: shortSide }
    : { width: shortSide, height: longSide };
}

export function CameraInset({ cameraRef, hasFlipButton, onError }) {
  const styles = useStyles();
  const { RecorderCamera } = useServices();
  const size = getInsetSize(useWindowDimensions());
  const [facing, setFacing] = useState('back');
  return (
    <View style={[styles.frame, size]}>
      <View
        accessible
        role="img"
        aria-label={t('recorder.cameraPicture')}
        style={StyleSheet.absoluteFill}
      >
        <RecorderCamera ref={cameraRef} facing={facing} onError={onError} />
      </View>
      {hasFlipButton && (
        <IconButton
          icon="camera-reverse-outline"
          color="text"
          label={t('recorder.flipCamera')}
          onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
          style={styles.flipButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignSelf: 'flex-end',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
    backgroundColor: MEDIA_BACKGROUND_COLOR,
  },
  flipButton: { position: 'absolute', top: 4, right: 4, backgroundColor: colors.card },
}));
