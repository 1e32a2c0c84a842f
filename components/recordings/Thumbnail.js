// The picture of a capture in a list, or `icon` when there is none.
import { StyleSheet, View } from 'react-native';
import { Image } from 'expo-image';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { Icon } from '../kit';

const SIZE = 60;

export function Thumbnail({ uri, icon }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.frame}>
      {uri ? (
        <Image source={{ uri }} contentPosition="top" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name={icon} size={26} color="faint" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: 8,
    backgroundColor: colors.field,
  },
}));
