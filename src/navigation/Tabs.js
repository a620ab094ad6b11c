import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import TabBar from './TabBar.js';
import { TABS } from './tabList.js';

const { Navigator, Screen } = createBottomTabNavigator();

export default function Tabs() {
  return (
    <Navigator
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ name, screen }) => (
        <Screen key={name} name={name} component={screen} />
      ))}
    </Navigator>
  );
}

// In a browser, the tabs behind the current one would still take the keyboard's focus.
function TabScene({ children }) {
  return (
    <View inert={!useIsFocused()} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
