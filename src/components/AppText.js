import { Text } from 'react-native';
import { typeScale } from '../config/tokens.js';
import { usePalette } from '../context/appearance.js';

/** `variant` names a step of the type scale, and `tone` a colour of the palette. */
export default function AppText({ variant = 'body', tone = 'text', isCentred, style, ...props }) {
  const color = usePalette()[tone];
  const textAlign = isCentred ? 'center' : undefined;
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[typeScale[variant], { color, textAlign }, style]}
      {...props}
    />
  );
}
