import { View } from 'react-native';
import { radius } from '../config/tokens.js';
import { paletteStyles } from '../context/appearance.js';
import Icon from './Icon.js';

export default function IconTile({ name, size = 34, isRound, tone, style }) {
  const borderRadius = isRound ? radius.round : radius.input;
  return (
    <View style={[useSheet().tile, { width: size, height: size, borderRadius }, style]}>
      <Icon name={name} size={Math.max(18, size / 2)} tone={tone} />
    </View>
  );
}

const useSheet = paletteStyles((palette) => ({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: palette.tint },
}));
