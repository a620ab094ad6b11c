import { Image, View } from 'react-native';
import { radius } from '../../config/tokens.js';
import { usePalette } from '../../context/appearance.js';
import { pictureOf } from '../../rules/pictures.js';
import { usePicture } from './usePicture.js';

/** An item's lead picture as a square, or else its `children`. */
export default function Thumbnail({ item, size, children = null }) {
  const picture = usePicture(pictureOf(item, item.image));
  const style = {
    width: size,
    height: size,
    borderRadius: radius.input,
    backgroundColor: usePalette().tint,
  };
  if (picture === null) return children;
  return picture ? (
    <Image aria-hidden source={{ uri: picture.uri }} resizeMethod="resize" style={style} />
  ) : (
    <View style={style} />
  );
}
