import { memo, useMemo } from 'react';
import { useSelector } from 'react-redux';
import CodeBlock from '../../components/reading/CodeBlock.js';
import TableBlock from '../../components/reading/TableBlock.js';
import TextBlock from '../../components/reading/TextBlock.js';
import { textIn } from '../../text/content.js';
import Picture from './Picture.js';

const COMPONENTS = { code: CodeBlock, table: TableBlock };

/**
 * Watches only the highlights that fall inside it, so a spoken word redraws one block. `marks` are
 * further ranges to draw, and `place` is the item's stored place if it is in this block.
 */
function Block({ owner, content, block, marks, place, ...props }) {
  const { start, end } = block;
  const isOwn = (playback) => playback.item?.id === owner.id;
  const inside =
    (name) =>
    ({ playback }) => {
      const range = isOwn(playback) && playback[name];
      return range && range.start < end && range.end > start ? range : null;
    };
  const sentence = useSelector(inside('sentence'));
  const word = useSelector(inside('word'));
  const isLoaded = useSelector(({ playback }) => isOwn(playback));
  const isDimmed = useSelector(({ playback }) => isOwn(playback) && playback.status !== 'paused');
  const ranges = useMemo(
    () =>
      [content.ranges, marks].flatMap((list) =>
        list.filter((range) => range.start < end && range.end > start),
      ),
    [content, marks, start, end],
  );

  const Component = COMPONENTS[block.type] ?? TextBlock;
  const text = textIn(content, block);
  const drawn = Boolean(text) && (
    <Component
      {...props}
      {...{ block, text, start, ranges, sentence, isDimmed }}
      word={isLoaded ? word : place > 0 && { start: place, end: place + 1 }}
    />
  );
  if (block.type !== 'image') return drawn;
  return (
    <Picture item={owner} image={block} caption={text}>
      {drawn}
    </Picture>
  );
}

export default memo(Block);
