import { memo, useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import CodeBlock from '../../components/reading/CodeBlock.js';
import { Highlights } from '../../components/reading/highlights.js';
import TableBlock from '../../components/reading/TableBlock.js';
import TextBlock from '../../components/reading/TextBlock.js';
import { overlaps, textIn } from '../../text/content.js';
import Picture from './Picture.js';

const COMPONENTS = { code: CodeBlock, table: TableBlock, text: memo(TextBlock) };

const rangesIn = (block, ranges) => ranges.filter((range) => overlaps(range, block));

/** `marks` are further ranges to draw, and `place` is the item's stored place if it is in this block. */
function Block({ owner, content, block, marks, place, ...props }) {
  const highlights = useHighlights(owner.id, block, place);
  const styling = useMemo(() => rangesIn(block, content.ranges), [block, content]);
  // The same list while no mark falls here, or each new mark would redraw every word on screen.
  const ranges = useMemo(() => {
    const marked = rangesIn(block, marks);
    return marked.length > 0 ? [...styling, ...marked] : styling;
  }, [block, styling, marks]);

  const Component = COMPONENTS[block.type] ?? COMPONENTS.text;
  const text = textIn(content, block);
  const drawn = Boolean(text) && (
    <Highlights value={highlights}>
      <Component {...props} {...{ block, text, ranges }} start={block.start} />
    </Highlights>
  );
  if (block.type !== 'image') return drawn;
  return (
    <Picture item={owner} image={block} caption={text}>
      {drawn}
    </Picture>
  );
}

// Watches only what falls inside the block, so a spoken word redraws one block.
function useHighlights(id, block, place) {
  const stored = useMemo(() => (place > 0 ? { start: place, end: place + 1 } : null), [place]);
  const inside = (range) => (overlaps(range, block) ? range : null);
  return useSelector(
    ({ playback: { item, sentence, word, status } }) =>
      item?.id === id
        ? { sentence: inside(sentence), word: inside(word), isDimmed: status !== 'paused' }
        : { sentence: null, word: stored, isDimmed: false },
    shallowEqual,
  );
}

export default memo(Block);
