// Most blocks are spoken paragraphs, so the database and backups keep each as only `[start, end]`.

const packBlock = (block) =>
  block.type === 'paragraph' && block.isSpoken ? [block.start, block.end] : block;

const unpackBlock = (block) =>
  Array.isArray(block)
    ? { type: 'paragraph', isSpoken: true, start: block[0], end: block[1] }
    : block;

export const packContent = (content) => ({ ...content, blocks: content.blocks.map(packBlock) });

export const unpackContent = (packed) => ({ ...packed, blocks: packed.blocks.map(unpackBlock) });
