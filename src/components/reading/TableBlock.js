import { useContext, useMemo } from 'react';
import { Text, View } from 'react-native';
import { space } from '../../config/tokens.js';
import { paletteStyles } from '../../context/appearance.js';
import { t } from '../../i18n/index.js';
import { Highlights } from './highlights.js';
import WideBlock from './WideBlock.js';

// In letters, each about this much of the font's size across.
const [NARROWEST, WIDEST, LETTER_WIDTH] = [3, 24, 0.62];
// Two such columns fit on a phone.
const WIDEST_OF_TWO = 15;

export default function TableBlock({ block, text, type, onPress }) {
  const { word } = useContext(Highlights);
  const styles = useStyles();
  const { rows, widths } = useMemo(() => layOut(text, block.start), [text, block.start]);
  const fontSize = Math.round(type.textSize * 0.8);
  const hasHeader = block.hasHeader && block.start === (block.whole ?? block).start;

  const cellStyles = widths.map((letters) => [
    styles.cell,
    { fontSize, lineHeight: fontSize * 1.4 },
    { width: letters * LETTER_WIDTH * fontSize + 2 * space.medium },
  ]);

  return (
    <WideBlock label={t('reader.table')}>
      <View role="table" style={styles.table}>
        {rows.map((row, index) => {
          const isHeader = hasHeader && index === 0;
          const isSpoken = word && word.start >= row.start && word.start < row.end;
          return (
            <View
              key={index}
              role="row"
              style={[
                styles.row,
                index > 0 && styles.ruled,
                (isHeader || isSpoken) && styles.tinted,
              ]}
            >
              {cellStyles.map((style, column) => (
                <Text
                  key={column}
                  role={isHeader ? 'columnheader' : 'cell'}
                  suppressHighlighting
                  maxFontSizeMultiplier={1.5}
                  style={[style, isHeader && styles.heading]}
                  onPress={() => onPress({ start: row.start })}
                >
                  {row.cells[column]}
                </Text>
              ))}
            </View>
          );
        })}
      </View>
    </WideBlock>
  );
}

function layOut(text, start) {
  const widths = [];
  const rows = [...text.matchAll(/.+/g)].map(({ 0: line, index }) => {
    const cells = line.split('\t');
    const widest = cells.length > 2 ? WIDEST : WIDEST_OF_TWO;
    cells.forEach(
      ({ length }, column) =>
        (widths[column] = Math.max(widths[column] ?? NARROWEST, Math.min(length, widest))),
    );
    return { cells, start: start + index, end: start + index + line.length };
  });
  return { rows, widths };
}

const useStyles = paletteStyles((palette) => ({
  table: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  ruled: { borderTopWidth: 1, borderTopColor: palette.divider },
  tinted: { backgroundColor: palette.tint },
  cell: {
    flexGrow: 1,
    paddingHorizontal: space.medium,
    paddingVertical: space.small,
    color: palette.text,
  },
  heading: { fontWeight: '600' },
}));
