// A search box with a clear button. `label` is also its placeholder.
import { TextInput, View } from 'react-native';
import { TEXT_VARIANTS } from '../../constants/fonts';
import { CARD_SHADOW, RADII, TOUCH_TARGET } from '../../constants/layout';
import { createThemedStyles, useTheme } from '../../contexts/ThemeContext';
import { t } from '../../locales';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

export function SearchField({ label, value, onChangeText }) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  return (
    <View style={styles.box}>
      <Icon name="search" size={20} color="faint" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.faint}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clearSearch')}
          color="faint"
          size={20}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    borderRadius: RADII.control,
    backgroundColor: colors.card,
    boxShadow: CARD_SHADOW,
  },
  input: {
    ...TEXT_VARIANTS.body,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 8,
    borderRadius: RADII.control,
    color: colors.text,
  },
}));
