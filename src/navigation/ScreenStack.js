import { createStackNavigator } from '@react-navigation/stack';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useDispatch, useSelector } from 'react-redux';
import { space } from '../config/tokens.js';
import Legal from '../screens/legal/Legal.js';
import Folder from '../screens/library/Folder.js';
import Passages from '../screens/library/Passages.js';
import Onboarding from '../screens/onboarding/Onboarding.js';
import Paywall from '../screens/paywall/Paywall.js';
import Reader from '../screens/reader/Reader.js';
import Pronunciations from '../screens/settings/Pronunciations.js';
import Settings from '../screens/settings/Settings.js';
import Voices from '../screens/settings/Voices.js';
import Directory from '../screens/sites/Directory.js';
import MutedWords from '../screens/sites/MutedWords.js';
import Site from '../screens/sites/Site.js';
import Sites from '../screens/sites/Sites.js';
import Suggestions from '../screens/sites/Suggestions.js';
import Import from '../screens/transfer/Import.js';
import { leaveImport } from '../store/commands/transfer.js';
import BottomBar from './BottomBar.js';
import Scene, { inScene } from './Scene.js';
import { extendStackRouter } from './stackRouter.js';
import Tabs from './Tabs.js';

const { Navigator, Group, Screen } = createStackNavigator();

// Swiping back starts in the gutter, clear of the sliders and the rows that swipe.
const OPTIONS = {
  headerShown: false,
  cardStyle: { flex: 1 },
  gestureResponseDistance: space.gutter,
  // A browser measures a detached screen as empty, and its list then loses its rows and its place.
  detachPreviousScreen: Platform.OS !== 'web',
};

// Going to a screen that is open already brings it to the top, and doesn't open a second.
const onlyOne = () => 'only';

const withBottomBar = ({ children }) => (
  <Scene>
    {children}
    <BottomBar />
  </Scene>
);

export default function ScreenStack({ hasReaderPane }) {
  const dispatch = useDispatch();
  const isOnboarded = useSelector(({ prefs }) => prefs.isOnboarded);
  const stillness = useReducedMotion() && { animation: 'none' };

  return (
    <Navigator
      screenOptions={{ ...OPTIONS, ...stillness }}
      UNSTABLE_router={extendStackRouter}
      screenLayout={inScene}
    >
      {isOnboarded ? (
        <Screen name="Tabs" component={Tabs} />
      ) : (
        <Screen name="Onboarding" component={Onboarding} layout={withBottomBar} />
      )}
      {!hasReaderPane && <Screen name="Reader" component={Reader} getId={onlyOne} />}
      <Screen name="Paywall" component={Paywall} getId={onlyOne} />
      <Group screenLayout={withBottomBar}>
        <Screen name="Folder" component={Folder} />
        <Screen name="Passages" component={Passages} />
        <Screen name="Sites" component={Sites} />
        <Screen name="Site" component={Site} />
        <Screen name="MutedWords" component={MutedWords} />
        <Screen name="Directory" component={Directory} />
        <Screen name="Suggestions" component={Suggestions} getId={onlyOne} />
        <Screen
          name="Import"
          component={Import}
          getId={onlyOne}
          listeners={{ beforeRemove: () => dispatch(leaveImport()) }}
        />
        <Screen name="Settings" component={Settings} />
        <Screen name="Voices" component={Voices} />
        <Screen name="Pronunciations" component={Pronunciations} />
        <Screen name="Legal" component={Legal} />
      </Group>
    </Navigator>
  );
}
