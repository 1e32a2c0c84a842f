// The tab bar.
import { Tabs } from 'expo-router/js-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../components/kit';
import { FONTS } from '../../constants/fonts';
import { useTheme } from '../../contexts/ThemeContext';
import { t } from '../../locales';

const TAB_BAR_HEIGHT = 56;

const TABS = [
  { name: 'index', icon: 'list-outline', focusedIcon: 'list' },
  { name: 'favourites', icon: 'star-outline', focusedIcon: 'star' },
  { name: 'scan', icon: 'scan-outline', focusedIcon: 'scan' },
  { name: 'recordings', icon: 'videocam-outline', focusedIcon: 'videocam' },
  { name: 'settings', icon: 'settings-outline', focusedIcon: 'settings' },
];

export default function TabsLayout() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.faint,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontFamily: FONTS.semiBold, fontWeight: 'normal' },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          backgroundColor: colors.card,
          borderColor: colors.divider,
        },
      }}
    >
      {TABS.map(({ name, icon, focusedIcon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(`tabs.${name}`),
            tabBarAccessibilityLabel: t(`tabs.${name}`),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? focusedIcon : icon}
                size={24}
                color={focused ? 'primary' : 'faint'}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
