import { Image, Text, View } from 'react-native';
import { MONOGRAM_COLOURS } from '../config/tokens.js';

/** A site's `picture`, or else the first letter of its `name` on a colour that the name decides. */
export default function SiteMark({ name, picture, size }) {
  const tile = { width: size, height: size, borderRadius: size / 4 };
  if (picture)
    return (
      <Image
        aria-hidden
        source={{ uri: picture.uri }}
        resizeMethod="resize"
        style={[tile, { backgroundColor: 'white' }]}
      />
    );

  const letters = [...name];
  const sum = letters.reduce((total, letter) => total + letter.codePointAt(0), 0);
  const backgroundColor = MONOGRAM_COLOURS[sum % MONOGRAM_COLOURS.length];
  return (
    <View
      aria-hidden
      style={[tile, { backgroundColor, alignItems: 'center', justifyContent: 'center' }]}
    >
      <Text
        allowFontScaling={false}
        style={{ color: 'white', fontSize: Math.max(12, size / 2), fontWeight: '700' }}
      >
        {/[\p{L}\d]/u.exec(name.replace(/^the /i, ''))?.[0].toUpperCase()}
      </Text>
    </View>
  );
}
