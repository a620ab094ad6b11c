import { useState } from 'react';
import { Image } from 'react-native';
import { radius, space } from '../../config/tokens.js';
import { paletteStyles } from '../../context/appearance.js';
import { t } from '../../i18n/index.js';
import Tappable from '../Tappable.js';

const USUAL_SHAPE = { width: 1200, height: 750 };
const TALLEST = 0.7;

/**
 * A picture in the text. It keeps the shape that it is first given, so that its arrival moves
 * nothing. `picture` is undefined while it loads, and `size` is what its page said to expect.
 */
export default function Figure({ picture, size, alt, onPress }) {
  const styles = useStyles();
  const [{ width, height }] = useState(
    picture ?? (size?.width && size.height ? size : USUAL_SHAPE),
  );
  const shape = { aspectRatio: Math.max(TALLEST, width / height), maxWidth: Math.max(width, 160) };
  return (
    <Tappable
      aria-label={alt ? t('reader.pictureOf', { alt }) : t('reader.picture')}
      style={[styles.frame, shape, !picture && styles.loading]}
      disabled={!picture}
      onPress={onPress}
    >
      {picture && (
        <Image
          aria-hidden
          source={{ uri: picture.uri }}
          resizeMode="contain"
          resizeMethod="resize"
          style={styles.image}
        />
      )}
    </Tappable>
  );
}

const useStyles = paletteStyles((palette) => ({
  frame: {
    width: '100%',
    alignSelf: 'center',
    marginBottom: space.medium,
    overflow: 'hidden',
    borderRadius: radius.input,
  },
  loading: { backgroundColor: palette.tint },
  image: { width: '100%', height: '100%' },
}));
