import { View } from 'react-native';
import { radius } from '../config/tokens.js';
import { paletteStyles } from '../context/appearance.js';

export default function Card({ style, ...props }) {
  return <View style={[useStyles().card, style]} {...props} />;
}

const useStyles = paletteStyles((palette) => ({
  card: { backgroundColor: palette.card, borderRadius: radius.card, boxShadow: palette.shadow },
}));
