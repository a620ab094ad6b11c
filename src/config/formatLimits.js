import { MEGABYTE } from './limits.js';

// Input past one of these is refused. War and Peace is 3 MB of text in 66,000 lines.
export const MAX_TEXT_BYTES = 6 * MEGABYTE;
export const MAX_TEXT_LINES = 200_000;
export const MAX_TEXT_BLOCKS = 50_000;
export const MAX_MARKDOWN_BYTES = 2 * MEGABYTE;
export const MAX_MARKDOWN_LINES = 50_000;

// Most of a large book is pictures, which stay packed until they are shown.
export const MAX_EPUB_BYTES = 50 * MEGABYTE;
export const MAX_EPUB_MARKUP_BYTES = 10 * MEGABYTE;
export const MAX_EPUB_INDEX_BYTES = 2 * MEGABYTE;
export const MAX_EPUB_PICTURE_BYTES = 20 * MEGABYTE;
export const MAX_EPUB_BLOCKS = 75_000;

export const MAX_ZIP_FILES = 100_000;
