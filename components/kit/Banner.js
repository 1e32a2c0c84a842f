// An inline message with up to two actions. `tone` is a key of TONES.
import { StyleSheet, View } from 'react-native';
import { RADII, TOUCH_TARGET } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONES = {
  warning: { fill: 'bannerFill', content: 'bannerText', icon: 'warning-outline' },
  danger: { fill: 'dangerTint', content: 'danger', icon: 'alert-circle-outline' },
  success: { fill: 'successTint', content: 'success', icon: 'checkmark-circle-outline' },
  info: { fill: 'primaryTint', content: 'primary', icon: 'information-circle-outline' },
};

function BannerAction({ label, color, onPress }) {
  return (
    <Touchable onPress={onPress} style={styles.action}>
      <Text variant="noteStrong" color={color} style={styles.actionLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

export function Banner({
  message,
  tone = 'warning',
  actionLabel,
  onAction,
  secondActionLabel,
  onSecondAction,
  style,
}) {
  const { colors } = useTheme();
  const { fill, content, icon } = TONES[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[fill] }, style]}>
      <Icon name={icon} size={20} color={content} />
      <Text role="alert" aria-live="polite" variant="note" color={content} style={styles.message}>
        {message}
      </Text>
      {onAction && (
        <View style={styles.actions}>
          <BannerAction label={actionLabel} color={content} onPress={onAction} />
          {onSecondAction && (
            <BannerAction label={secondActionLabel} color={content} onPress={onSecondAction} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    borderRadius: RADII.control,
  },
  message: { flex: 1, paddingVertical: 12 },
  actions: { maxWidth: '35%' },
  action: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
  },
  actionLabel: { textAlign: 'center', textDecorationLine: 'underline' },
});
