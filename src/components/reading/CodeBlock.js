import { useContext } from 'react';
import { Text } from 'react-native';
import { space } from '../../config/tokens.js';
import { paletteStyles } from '../../context/appearance.js';
import { t } from '../../i18n/index.js';
import { Highlights } from './highlights.js';
import WideBlock from './WideBlock.js';
import { MONOSPACE } from './Word.js';

export default function CodeBlock({ block, text, type, onPress, onLongPress }) {
  const { word } = useContext(Highlights);
  const styles = useStyles();
  const fontSize = Math.round(type.textSize * 0.75);
  return (
    <WideBlock label={t('reader.code')} style={[styles.ground, word && styles.current]}>
      <Text
        role="none"
        suppressHighlighting
        maxFontSizeMultiplier={2}
        style={[styles.code, { fontSize, lineHeight: fontSize * 1.5 }]}
        onPress={() => onPress(block)}
        onLongPress={() => onLongPress(block)}
      >
        {text.replaceAll('\t', '    ')}
      </Text>
    </WideBlock>
  );
}

const useStyles = paletteStyles((palette) => ({
  ground: { backgroundColor: palette.tint },
  current: { borderColor: palette.accent },
  code: { padding: space.medium, fontFamily: MONOSPACE, color: palette.text },
}));
