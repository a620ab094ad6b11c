import { Fragment, useMemo } from 'react';
import { Text } from 'react-native';
import { READING_FONT } from '../config/tokens.js';
import { paletteStyles } from '../context/appearance.js';

const LINE_HEIGHT = 1.6;

/** Reading text whose words can be tapped. Offsets and ranges count from the item's beginning. */
export default function Paragraph({
  text,
  start,
  isHeading,
  size,
  isDimmed,
  sentence,
  word,
  onPressWord,
}) {
  const styles = useSheet();
  const words = useMemo(() => [...text.matchAll(/(\S+)(\s*)/g)], [text]);
  const fontSize = isHeading ? size + 2 : size;
  const metrics = { fontSize, lineHeight: Math.round(size * LINE_HEIGHT), marginBottom: size };

  return (
    <Text
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={2}
      style={[isHeading ? styles.heading : styles.body, metrics, isDimmed && styles.dimmed]}
    >
      {words.map(({ 1: letters, 2: gap, index }) => {
        const offset = start + index;
        const touches = (range) =>
          range && offset < range.end && offset + letters.length > range.start;
        const highlight =
          (touches(word) && 'word') || (touches(sentence) && 'sentence') || undefined;
        return (
          <Fragment key={index}>
            <Text
              role="none"
              testID={highlight}
              suppressHighlighting
              style={styles[highlight]}
              onPress={onPressWord && (() => onPressWord(offset))}
            >
              {letters}
            </Text>
            {gap}
          </Fragment>
        );
      })}
    </Text>
  );
}

const useSheet = paletteStyles((palette) => ({
  body: { fontFamily: READING_FONT, color: palette.text },
  heading: { fontWeight: '700', color: palette.text, marginTop: 8 },
  dimmed: { color: palette.dimmed },
  sentence: { color: palette.spoken },
  word: { color: palette.onAccent, backgroundColor: palette.accent, borderRadius: 3 },
}));
