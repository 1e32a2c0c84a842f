// A row of the Code Sheet's list: a POI as a card or, without `codeValue`, the heading of a group.
import { View } from 'react-native';
import { GAP, RADII, TOUCH_TARGET } from '../../constants/layout';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { Icon, Text, Touchable } from '../kit';

/** `checked` is true, false or 'mixed'. */
export function CheckRow({ title, codeValue, label = title, checked, onPress }) {
  const styles = useStyles();
  const isPoi = codeValue !== undefined;
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={onPress}
      style={[styles.row, isPoi && styles.card, isPoi && checked && styles.checkedCard]}
    >
      {isPoi ? (
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="mono" color="supporting" numberOfLines={1}>
            {codeValue}
          </Text>
        </View>
      ) : (
        <Text variant="noteStrong" color="faint" numberOfLines={2} style={styles.heading}>
          {title}
        </Text>
      )}
      <View style={[styles.box, checked && styles.checkedBox]}>
        {checked && (
          <Icon name={checked === 'mixed' ? 'remove' : 'checkmark'} size={18} color="onFill" />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  card: {
    marginBottom: 8,
    paddingVertical: 10,
    borderColor: colors.border,
    borderRadius: RADII.control,
    backgroundColor: colors.card,
  },
  checkedCard: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.faint,
    borderRadius: 6,
  },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
  texts: { flex: 1, gap: 2 },
  heading: { flex: 1, textTransform: 'uppercase', letterSpacing: 0.5 },
}));
