// The tab bar.
import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../components/kit';
import { FONTS } from '../../constants/fonts';
import { useTheme } from '../../contexts/ThemeContext';
import { useHasWorkspace } from '../../hooks/useHasWorkspace';
import { t } from '../../locales';

const TAB_BAR_HEIGHT = 56;

// A label may overlap its tab's padding, so that "Recordings" fits at 320 points.
const LABEL_STYLE = { fontFamily: FONTS.semiBold, fontWeight: 'normal', minWidth: 60 };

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
  if (!useHasWorkspace()) return <Redirect href="/setup" />;

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.faint,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: LABEL_STYLE,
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
