import { createContext } from 'react';

/**
 * `{ sentence, word, isDimmed }` for one block. These change at every spoken word, so they go around
 * the block's outer elements, which would redraw all its words.
 */
export const Highlights = createContext({});
