import { memo } from 'react';
import { Platform, Text } from 'react-native';
import { fontStyle } from '../../config/typefaces.js';
import { paletteStyles } from '../../context/appearance.js';

export const MONOSPACE = Platform.select({ ios: 'Menlo', default: 'monospace' });

/** One of styledWords.js's words or phrases. `highlight` is word or sentence, if it is being spoken. */
export default memo(function Word({
  word,
  highlight,
  typeface,
  isBold,
  onPress,
  onLongPress,
  onTouch,
}) {
  const styles = useStyles();

  function renderRun({ text, types }, key) {
    if (types.length === 0) return text;
    const font = fontStyle(typeface, {
      isBold: isBold || types.includes('strong'),
      isItalic: types.includes('emphasis'),
    });
    return (
      <Text
        key={key}
        style={[
          font,
          ...types.map((type) => styles[type]),
          highlight === 'word' && key !== 'gap' && styles.word,
        ]}
      >
        {text}
      </Text>
    );
  }

  return (
    <>
      <Text
        role="none"
        testID={highlight}
        suppressHighlighting
        style={styles[highlight]}
        onPress={() => onPress(word)}
        onLongPress={() => onLongPress(word)}
        onPointerDown={() => onTouch(word)}
      >
        {word.runs.map(renderRun)}
      </Text>
      {renderRun(word.gap, 'gap')}
    </>
  );
});

const useStyles = paletteStyles((palette) => ({
  sentence: { color: palette.spoken },
  word: { color: palette.onAccent, backgroundColor: palette.accent, borderRadius: 3 },
  link: { textDecorationLine: 'underline', textDecorationColor: palette.accent },
  code: { fontFamily: MONOSPACE, color: palette.text, backgroundColor: palette.tint },
  kept: { color: palette.text, backgroundColor: palette.kept },
  found: { color: palette.text, backgroundColor: palette.found },
}));
