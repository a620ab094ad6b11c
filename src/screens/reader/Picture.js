import { useDispatch } from 'react-redux';
import Figure from '../../components/reading/Figure.js';
import { pictureOf } from '../../rules/pictures.js';
import { overlayOpened } from '../../store/shell.js';
import { usePicture } from '../pictures/usePicture.js';

/** One of an item's pictures, over its caption (`children`). With no picture there is neither. */
export default function Picture({ item, image: { src, alt, ...size }, caption, children }) {
  const dispatch = useDispatch();
  const picture = usePicture(pictureOf(item, src));
  if (picture === null) return null;
  return (
    <>
      <Figure
        key={src}
        {...{ picture, size }}
        alt={alt || caption}
        onPress={() => dispatch(overlayOpened('picture', { picture, alt, caption }))}
      />
      {children}
    </>
  );
}
