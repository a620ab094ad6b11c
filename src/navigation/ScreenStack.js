import { createStackNavigator } from '@react-navigation/stack';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useDispatch } from 'react-redux';
import Folder from '../screens/library/Folder.js';
import Reader from '../screens/reader/Reader.js';
import Settings from '../screens/settings/Settings.js';
import Voices from '../screens/settings/Voices.js';
import { readerClosed } from '../store/shell.js';
import Dock from './Dock.js';
import Tabs from './Tabs.js';

const { Navigator, Group, Screen } = createStackNavigator();

const withDock = ({ children }) => (
  <>
    {children}
    <Dock />
  </>
);

export default function ScreenStack({ hasReaderPane }) {
  const dispatch = useDispatch();
  const stillness = useReducedMotion() && { animation: 'none' };
  // Unfolding the phone takes the reader off the stack too, but that only moves it to its pane.
  const onReaderRemoved = () => hasReaderPane || dispatch(readerClosed());

  return (
    <Navigator screenOptions={{ headerShown: false, cardStyle: styles.card, ...stillness }}>
      <Screen name="Tabs" component={Tabs} />
      <Screen name="Reader" component={Reader} listeners={{ beforeRemove: onReaderRemoved }} />
      <Group screenLayout={withDock}>
        <Screen name="Folder" component={Folder} />
        <Screen name="Settings" component={Settings} />
        <Screen name="Voices" component={Voices} />
      </Group>
    </Navigator>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
