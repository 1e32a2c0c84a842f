// One choice among `options` of `{ value, label }`, bound to the field `name` of the enclosing form.
import { useState } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { Picker } from '@react-native-picker/picker';
import { useController } from 'react-hook-form';
import { TEXT_VARIANTS } from '../../constants/fonts';
import { RADII, TOUCH_TARGET } from '../../constants/layout';
import { createThemedStyles, useTheme } from '../../contexts/ThemeContext';
import { Icon, Text, Touchable } from '../kit';

export function FormPicker({ name, label, options, onChange }) {
  const styles = useStyles();
  const { field } = useController({ name });
  const PlatformPicker = Platform.OS === 'ios' ? WheelPicker : DropdownPicker;

  function selectValue(value) {
    if (value === field.value) return;
    field.onChange(value);
    onChange?.(value, field.value);
  }

  return (
    <View style={styles.field}>
      <Text variant="noteStrong">{label}</Text>
      <View style={styles.box}>
        <PlatformPicker
          label={label}
          options={options}
          selectedValue={field.value}
          onValueChange={selectValue}
        />
      </View>
    </View>
  );
}

function renderItems(options) {
  return options.map(({ value, label }) => <Picker.Item key={value} value={value} label={label} />);
}

function DropdownPicker({ label, options, ...props }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      dropdownIconColor={colors.supporting}
      style={styles.dropdown}
      {...props}
    >
      {renderItems(options)}
    </Picker>
  );
}

// The wheel stays collapsed until tapped, because scrolling the form over it would change its value.
function WheelPicker({ label, options, ...props }) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const selectedLabel = options.find(({ value }) => value === props.selectedValue)?.label;

  function toggleWheel() {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  }

  return (
    <>
      <Touchable
        aria-label={`${label}, ${selectedLabel}`}
        aria-expanded={isExpanded}
        onPress={toggleWheel}
        style={styles.summary}
      >
        <Text style={styles.summaryText}>{selectedLabel}</Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="supporting" />
      </Touchable>
      {isExpanded && (
        <Picker accessibilityLabel={label} itemStyle={styles.wheelItem} {...props}>
          {renderItems(options)}
        </Picker>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  box: {
    paddingHorizontal: 10,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.control,
    backgroundColor: colors.field,
  },
  dropdown: {
    ...TEXT_VARIANTS.body,
    minHeight: TOUCH_TARGET,
    borderWidth: 0,
    backgroundColor: colors.field,
    color: colors.text,
  },
  summary: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', padding: 4 },
  summaryText: { flex: 1 },
  wheelItem: { color: colors.text },
}));
