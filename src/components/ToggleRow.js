import { View } from 'react-native';
import { radius } from '../config/tokens.js';
import { paletteStyles } from '../context/appearance.js';
import Row from './Row.js';

/** The whole row is the switch, since the system's own is too small a target. */
export default function ToggleRow({ isOn, onChange, ...props }) {
  const styles = useStyles();
  const mark = (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={[styles.thumb, isOn && styles.thumbOn]} />
    </View>
  );
  return (
    <Row role="switch" aria-checked={isOn} mark={mark} onPress={() => onChange(!isOn)} {...props} />
  );
}

const useStyles = paletteStyles((palette) => ({
  track: {
    width: 50,
    padding: 3,
    borderWidth: 2,
    borderColor: palette.dimmed,
    borderRadius: radius.round,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.accent, borderColor: palette.accent },
  thumb: { width: 20, height: 20, borderRadius: radius.round, backgroundColor: palette.dimmed },
  thumbOn: { backgroundColor: palette.onAccent },
}));
