import { memo } from 'react';
import { useSelector } from 'react-redux';
import Paragraph from '../../components/Paragraph.js';

/** Watches only the highlights that fall inside it, so a spoken word redraws one paragraph. */
function SpokenParagraph({ itemId, place, ...paragraph }) {
  const { start, end } = paragraph;
  const inside =
    (name) =>
    ({ playback }) => {
      const range = playback.item?.id === itemId && playback[name];
      return range && range.start < end && range.end > start ? range : null;
    };
  const spokenWord = useSelector(inside('word'));
  const isLoaded = useSelector(({ playback }) => playback.item?.id === itemId);
  return (
    <Paragraph
      {...paragraph}
      size={useSelector(({ prefs }) => prefs.textSize)}
      isDimmed={useSelector(
        ({ playback }) => playback.item?.id === itemId && playback.sentence !== null,
      )}
      sentence={useSelector(inside('sentence'))}
      word={isLoaded ? spokenWord : place > 0 && { start: place, end: place + 1 }}
    />
  );
}

export default memo(SpokenParagraph);
