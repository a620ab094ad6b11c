import { View } from 'react-native';
import { radius } from '../config/tokens.js';
import { paletteStyles } from '../context/appearance.js';

export default function Card({ style, ...props }) {
  return <View style={[useSheet().card, style]} {...props} />;
}

const useSheet = paletteStyles((palette) => ({
  card: { backgroundColor: palette.card, borderRadius: radius.card, boxShadow: palette.shadow },
}));
