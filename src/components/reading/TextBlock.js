import { Text, View } from 'react-native';
import { space } from '../../config/tokens.js';
import { readingText } from '../../config/typefaces.js';
import { paletteStyles } from '../../context/appearance.js';
import Words from './Words.js';

const HEADING_SCALES = [1.35, 1.25, 1.12];
const SMALL_PRINT = 0.85;
const BULLETS = ['•', '◦', '▪'];
const DEEPEST_INDENT = 4;

/** A heading, paragraph, list item, quotation or note. `type` is the listener's choice of type. */
export default function TextBlock({ block, type, ...words }) {
  const styles = useStyles();
  const { textSize, typeface } = type;
  const { level = 1, number, whole = block } = block;
  const [isFirst, isLast] = [block.start === whole.start, block.end === whole.end];
  const below = (lines) => ({ marginBottom: isLast ? textSize * lines : 0 });

  if (block.type === 'heading') {
    const { fontSize } = readingText(type, HEADING_SCALES[level - 1] ?? 1);
    const style = {
      fontSize,
      lineHeight: Math.round(fontSize * 1.35),
      marginTop: textSize * 0.6,
      ...below(0.6),
    };
    return (
      <Words
        {...words}
        role="heading"
        aria-level={Math.max(2, level)}
        typeface={typeface}
        isBold
        style={style}
      />
    );
  }

  const style = block.isSpoken ? readingText(type) : [readingText(type, SMALL_PRINT), styles.aside];
  const text = <Words {...words} typeface={typeface} style={style} />;
  if (block.type !== 'item')
    return <View style={[styles[block.type], below(block.isSpoken ? 1 : 0.7)]}>{text}</View>;

  const marker = number === undefined ? BULLETS[(level - 1) % BULLETS.length] : `${number}.`;
  const indent = { marginLeft: (Math.min(level, DEEPEST_INDENT) - 1) * textSize * 1.2 };
  return (
    <View style={[styles.item, indent, below(0.7)]}>
      <Text maxFontSizeMultiplier={2} style={[style, styles.marker, { minWidth: textSize * 1.2 }]}>
        {isFirst && marker}
      </Text>
      {text}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  quote: { paddingLeft: space.gutter, borderLeftWidth: 3, borderLeftColor: palette.accent },
  item: { flexDirection: 'row', gap: 6 },
  marker: { color: palette.accent, textAlign: 'center', flexShrink: 0 },
  aside: { color: palette.faint },
}));
