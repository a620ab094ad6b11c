import { memo, useCallback, useMemo, useRef } from 'react';
import { Platform, Pressable, Text } from 'react-native';
import { fontStyle } from '../../config/typefaces.js';
import { paletteStyles } from '../../context/appearance.js';
import { styledWords } from '../../text/styledWords.js';

export const MONOSPACE = Platform.select({ ios: 'Menlo', default: 'monospace' });

const overlaps = (range, { start, end }) => range && start < range.end && end > range.start;

/**
 * Text whose words can be tapped and held. Offsets and ranges count from the item's beginning.
 * `onPress` and `onLongPress` are given the word: see styledWords.js.
 */
export default function Words({
  text,
  start,
  ranges,
  typeface,
  isBold,
  isDimmed,
  sentence,
  word,
  onPress,
  onLongPress,
  style,
  ...props
}) {
  const styles = useStyles();
  const words = useMemo(() => styledWords(text, start, ranges), [text, start, ranges]);
  // Text in a browser has no long press of its own, so the box around it stands in.
  const touched = useRef(null);
  const noteTouch = useCallback((each) => void (touched.current = each), []);

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      style={styles.box}
      onLongPress={() => onLongPress(touched.current ?? words[0])}
    >
      <Text
        maxFontSizeMultiplier={2}
        style={[styles.plain, style, fontStyle(typeface, { isBold }), isDimmed && styles.dimmed]}
        {...props}
      >
        {words.map((each) => (
          <Word
            key={each.start}
            {...{ typeface, isBold, onPress, onLongPress }}
            word={each}
            highlight={
              (overlaps(word, each) && 'word') ||
              (overlaps(sentence, each) && 'sentence') ||
              undefined
            }
            onTouch={noteTouch}
          />
        ))}
      </Text>
    </Pressable>
  );
}

const Word = memo(function Word({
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
  box: { flexShrink: 1 },
  plain: { color: palette.text },
  dimmed: { color: palette.dimmed },
  sentence: { color: palette.spoken },
  word: { color: palette.onAccent, backgroundColor: palette.accent, borderRadius: 3 },
  link: { textDecorationLine: 'underline', textDecorationColor: palette.accent },
  code: { fontFamily: MONOSPACE, color: palette.text, backgroundColor: palette.tint },
  kept: { color: palette.text, backgroundColor: palette.kept },
  found: { color: palette.text, backgroundColor: palette.found },
}));
