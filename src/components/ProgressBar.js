import { View } from 'react-native';
import { radius } from '../config/tokens.js';
import { paletteStyles } from '../context/appearance.js';

export default function ProgressBar({ label, fraction }) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: palette.outline,
  },
  fill: { flex: 1, backgroundColor: palette.accent },
}));
