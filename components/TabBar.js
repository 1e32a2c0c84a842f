// The bottom tab bar. It is lighter than the router's own, which renders all its tabs again at every
// navigation, and its labels fit at 320 points.
import { memo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../contexts/ThemeContext';
import { t } from '../locales';
import { Icon, Text, Touchable } from './kit';

/** The tabs' route names and icons, in display order. */
export const TAB_ICONS = {
  index: 'list',
  favourites: 'star',
  scan: 'scan',
  recordings: 'videocam',
  settings: 'settings',
};

const Tab = memo(function Tab({ routeName, routeKey, isSelected, navigation }) {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'faint';
  const label = t(`tabs.${routeName}`);

  function selectTab() {
    navigation.emit({ type: 'tabPress', target: routeKey });
    navigation.navigate(routeName);
  }

  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={selectTab}
      style={styles.tab}
    >
      <Icon
        name={`${TAB_ICONS[routeName]}${isSelected ? '' : '-outline'}`}
        size={24}
        color={color}
      />
      <Text variant="badge" color={color} allowFontScaling={false} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
});

export function TabBar({ state, navigation }) {
  const styles = useStyles();
  const { left, right, bottom } = useSafeAreaInsets();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingLeft: left, paddingRight: right, paddingBottom: bottom }]}
    >
      {state.routes.map(({ key, name }, index) => (
        <Tab
          key={key}
          routeKey={key}
          routeName={name}
          isSelected={index === state.index}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    maxWidth: 152,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
  },
  label: { fontSize: 10.5 },
}));
