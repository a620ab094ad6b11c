import { useCallback, useContext, useMemo, useRef } from 'react';
import { Pressable, Text } from 'react-native';
import { fontStyle } from '../../config/typefaces.js';
import { paletteStyles } from '../../context/appearance.js';
import { overlaps } from '../../text/content.js';
import { styledPhrases, styledWords } from '../../text/styledWords.js';
import { Highlights } from './highlights.js';
import { useTurn } from './useTurn.js';
import Word from './Word.js';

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
  onPress,
  onLongPress,
  style,
  ...props
}) {
  const styles = useStyles();
  // An element for each word is slow to make, so the text is first drawn in a few phrases.
  const isSplit = useTurn(start);
  // Text in a browser has no long press of its own, so the box around it takes that.
  const touched = useRef(null);
  const onTouch = useCallback((word) => void (touched.current = word), []);

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      style={[styles.box, !isSplit && styles.untouchable]}
      onLongPress={() =>
        onLongPress(
          overlaps(touched.current, { start, end: start + text.length })
            ? touched.current
            : { start },
        )
      }
    >
      <Text
        maxFontSizeMultiplier={2}
        style={[styles.plain, style, fontStyle(typeface, { isBold })]}
        {...props}
      >
        <HighlightedWords
          {...{ text, start, ranges, isSplit }}
          wordProps={{ typeface, isBold, onPress, onLongPress, onTouch }}
        />
      </Text>
    </Pressable>
  );
}

function HighlightedWords({ text, start, ranges, isSplit, wordProps }) {
  const styles = useStyles();
  const { sentence, word, isDimmed } = useContext(Highlights);
  const words = useMemo(
    () => isSplit && styledWords(text, start, ranges),
    [isSplit, text, start, ranges],
  );
  const elements = useMemo(() => {
    const highlightOf = (piece) =>
      (overlaps(word, piece) && 'word') || (overlaps(sentence, piece) && 'sentence') || undefined;
    const pieces = words || styledPhrases(text, start, ranges, [sentence, word].filter(Boolean));
    return pieces.map((piece) => (
      <Word key={piece.start} word={piece} highlight={highlightOf(piece)} {...wordProps} />
    ));
  }, [words, text, start, ranges, sentence, word, wordProps]);

  return <Text style={isDimmed && styles.dimmed}>{elements}</Text>;
}

const useStyles = paletteStyles((palette) => ({
  box: { flexShrink: 1 },
  untouchable: { pointerEvents: 'none' },
  plain: { color: palette.text },
  dimmed: { color: palette.dimmed },
}));
