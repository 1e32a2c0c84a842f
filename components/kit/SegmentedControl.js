// One choice among a few `options` of `{ value, label }`: radio buttons, or tabs with `isTabList`.
import { View } from 'react-native';
import { RADII, TOUCH_TARGET } from '../../constants/layout';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl({ label, options, value, onChange, isTabList, style }) {
  const styles = useStyles();
  return (
    <View
      role={isTabList ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const roleProps = isTabList
          ? { role: 'tab', 'aria-selected': isSelected }
          : { role: 'radio', 'aria-checked': isSelected };
        return (
          <Touchable
            key={option.value}
            {...roleProps}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="noteStrong"
              color={isSelected ? 'primary' : 'supporting'}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADII.control, backgroundColor: colors.field },
  segment: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    padding: 4,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: RADII.control,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.card },
  label: { textAlign: 'center' },
}));
