// Decorative Ionicons, hidden from screen readers. `color` and `tone` are palette keys.
import { StyleSheet, View } from 'react-native';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../../contexts/ThemeContext';

export function Icon({ name, size = 22, color = 'text' }) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}

export function IconDisc({ name, size = 40, tone = 'primary' }) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.disc, { width: size, height: size, backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={name} size={Math.round(size * 0.54)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: 999, alignItems: 'center', justifyContent: 'center' },
});
