import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { inScene } from './Scene.js';
import TabBar from './TabBar.js';
import { TABS } from './tabList.js';

const { Navigator, Screen } = createBottomTabNavigator();

export default function Tabs() {
  return (
    <Navigator
      screenLayout={inScene}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ name, screen }) => (
        <Screen key={name} name={name} component={screen} />
      ))}
    </Navigator>
  );
}
