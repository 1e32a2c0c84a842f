// A horizontal bar that is filled to `percent`.
import { View } from 'react-native';
import { createThemedStyles } from '../../contexts/ThemeContext';

export function ProgressBar({ label, percent = 0 }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 8, overflow: 'hidden', borderRadius: 4, backgroundColor: colors.border },
  fill: { height: '100%', backgroundColor: colors.primary },
}));
