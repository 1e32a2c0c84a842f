// Covers the recorder's bar with the date and time while a snapshot is taken.
import { View } from 'react-native';
import { GUTTER } from '../../constants/layout';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { t } from '../../locales';
import { formatSnapshotTimestamp } from '../../utils/captureText';
import { Text } from '../kit';

export function SnapshotTimestamp({ takenAt, onLayout }) {
  const styles = useStyles();
  return (
    <View onLayout={onLayout} style={styles.cover}>
      <Text variant="noteStrong" maxFontSizeMultiplier={1.2} style={styles.text}>
        {t('recorder.snapshotTaken', { time: formatSnapshotTimestamp(takenAt) })}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cover: {
    position: 'absolute',
    top: -1,
    bottom: -1,
    left: -GUTTER,
    right: -GUTTER,
    justifyContent: 'center',
    backgroundColor: colors.card,
  },
  text: { paddingHorizontal: GUTTER, textAlign: 'center' },
}));
