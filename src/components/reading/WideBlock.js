import { ScrollView } from 'react-native';
import { radius, space } from '../../config/tokens.js';
import { paletteStyles } from '../../context/appearance.js';

/** A frame that scrolls sideways, for what must not be wrapped. */
export default function WideBlock({ label, style, children }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      tabIndex={0}
      style={[styles.frame, style]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = paletteStyles((palette) => ({
  frame: {
    marginBottom: space.gutter,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: radius.input,
  },
  content: { flexGrow: 1 },
}));
