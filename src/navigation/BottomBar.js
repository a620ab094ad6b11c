import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { usePalette } from '../context/appearance.js';
import NowPlayingBar from '../screens/player/NowPlayingBar.js';
import { selectPlayingItem } from '../store/playback.js';

/** The foot of a screen: what is playing, then `children`, then room for the home bar. */
export default function BottomBar({ children }) {
  const { card, ground } = usePalette();
  const { bottom } = useSafeAreaInsets();
  const isFilled = useSelector(selectPlayingItem) || children;
  return (
    <View style={{ paddingBottom: bottom, backgroundColor: isFilled ? card : ground }}>
      <NowPlayingBar />
      {children}
    </View>
  );
}
