// A raised surface. With `onPress` the whole card is a button.
import { View } from 'react-native';
import { CARD_SHADOW, RADII } from '../../constants/layout';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { Touchable } from './Touchable';

export function Card({ style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: 16,
    borderRadius: RADII.card,
    backgroundColor: colors.card,
    boxShadow: CARD_SHADOW,
  },
}));
