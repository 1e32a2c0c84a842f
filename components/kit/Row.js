// Rows of a Section: a label over a description, with a trailing control.
import { StyleSheet, Switch, View } from 'react-native';
import { GAP, TOUCH_TARGET } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { Icon, IconDisc } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** With `onPress` the row is a button, and `trailing` defaults to a chevron. */
export function Row({ icon, tone, label, description, trailing, style, ...props }) {
  const Container = props.onPress ? Touchable : View;
  const chevron = props.onPress && <Icon name="chevron-forward" size={20} color="faint" />;
  return (
    <Container style={[styles.row, style]} {...props}>
      {icon && <IconDisc name={icon} tone={tone} />}
      <View style={styles.texts}>
        <Text variant="bodyStrong">{label}</Text>
        {Boolean(description) && (
          <Text variant="note" color="supporting">
            {description}
          </Text>
        )}
      </View>
      {trailing === undefined ? chevron : trailing}
    </Container>
  );
}

export function SwitchRow({ value, onValueChange, disabled, ...rowProps }) {
  const { colors } = useTheme();
  const control = (
    <Switch
      aria-label={rowProps.label}
      value={value}
      onValueChange={onValueChange}
      disabled={disabled}
      hitSlop={12}
      trackColor={{ false: colors.switchTrack, true: colors.success }}
      thumbColor={colors.switchThumb}
      activeThumbColor={colors.switchThumb}
    />
  );
  return <Row {...rowProps} trailing={control} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingVertical: 8,
  },
  texts: { flex: 1, gap: 2 },
});
