import { View } from 'react-native';
import { radius } from '../config/tokens.js';
import { paletteStyles } from '../context/appearance.js';
import BrandMark from './BrandMark.js';
import Icon from './Icon.js';

/** `name` is an Ionicon, or earleaf for our own mark. */
export default function IconTile({ name, size = 34, isRound, tone, style }) {
  const borderRadius = isRound ? radius.round : radius.input;
  return (
    <View style={[useStyles().tile, { width: size, height: size, borderRadius }, style]}>
      {name === 'earleaf' ? (
        <BrandMark size={size * 0.64} />
      ) : (
        <Icon name={name} size={Math.max(18, size / 2)} tone={tone} />
      )}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: palette.tile },
}));
