import { Fragment, useMemo } from 'react';
import { Text } from 'react-native';
import { readingText } from '../config/tokens.js';
import { paletteStyles } from '../context/appearance.js';

/** Reading text whose words can be tapped. Offsets and ranges count from the item's beginning. */
export default function Paragraph({
  text,
  start,
  type: blockType,
  size,
  isDimmed,
  sentence,
  word,
  onPressWord,
}) {
  const styles = useStyles();
  const words = useMemo(() => [...text.matchAll(/(\S+)(\s*)/g)], [text]);
  const isHeading = blockType === 'heading';
  const serif = readingText(size);
  const type = isHeading
    ? [styles.heading, { fontSize: size + 2, lineHeight: serif.lineHeight }]
    : serif;

  return (
    <Text
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={2}
      style={[type, { marginBottom: size }, isDimmed ? styles.dimmed : styles.plain]}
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

const useStyles = paletteStyles((palette) => ({
  heading: { fontWeight: '700', marginTop: 8 },
  plain: { color: palette.text },
  dimmed: { color: palette.dimmed },
  sentence: { color: palette.spoken },
  word: { color: palette.onAccent, backgroundColor: palette.accent, borderRadius: 3 },
}));
