// The five tabs. They need a workspace.
import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { TAB_ICONS, TabBar } from '../../components/TabBar';
import { useHasWorkspace } from '../../hooks/useHasWorkspace';
import PoiDetailWarmUp from '../../screens/poiDetail/PoiDetailWarmUp';

const renderTabBar = (props) => <TabBar {...props} />;

export default function TabsLayout() {
  if (!useHasWorkspace()) return <Redirect href="/setup" />;
  return (
    <>
      <Tabs tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
        {Object.keys(TAB_ICONS).map((name) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
      <PoiDetailWarmUp />
    </>
  );
}
