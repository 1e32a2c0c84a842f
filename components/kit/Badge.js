// A tinted pill. `tone` is primary, success, warning, danger or supporting.
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { Icon } from './Icon';
import { Text } from './Text';

export function Badge({ label, icon, tone = 'primary', isLarge, testID, style, ...props }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }, style]} {...props}>
      {icon && <Icon name={icon} size={isLarge ? 16 : 14} color={tone} />}
      <Text
        testID={testID}
        variant={isLarge ? 'noteStrong' : 'badge'}
        color={tone}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADII.chip,
  },
  label: { flexShrink: 1 },
});
