import { parse } from 'node-html-parser';
import { joinParagraphs } from '../../text/paragraphs.js';
import { findBlocks } from './blocks.js';

/** A feed entry's HTML as text to be read aloud. */
export function markupToText(html) {
  return joinParagraphs(findBlocks(parse(html)));
}
