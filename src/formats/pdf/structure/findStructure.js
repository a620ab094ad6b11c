import { EMPTY_CONTENT } from '../../../text/content.js';
import { markAsides } from './asides.js';
import { placeBookmarks, sectionBookmarks } from './bookmarked.js';
import { findAuthor, findPublishedAt } from './byline.js';
import { markFrontMatter } from './frontMatter.js';
import { markHeadings } from './headings.js';
import { joinParagraphs } from './joinParagraphs.js';
import { setLevels } from './levels.js';
import { markPrintedContents } from './printedContents.js';
import { markReferences } from './references.js';
import { isHeading } from './roles.js';
import { OPENING_PAGES, surveyBody } from './survey.js';
import { markTitle } from './title.js';
import { toContent } from './toContent.js';

const MOST_OPENING_PARAGRAPHS = 300;

/**
 * Works out, in steps, what each of a document's paragraphs is, and gives `{ title, content }`.
 * `stated` is what the file says of itself: `{ title, author, bookmarks }`.
 */
export function* findStructure(laidOut, joiner, stated) {
  if (laidOut.length === 0) return { title: stated.title, content: EMPTY_CONTENT };
  const body = yield* surveyBody(laidOut);
  const firstPages = laidOut
    .slice(0, MOST_OPENING_PARAGRAPHS)
    .filter(({ page }) => page < laidOut[0].page + OPENING_PAGES);
  const rest = laidOut.slice(firstPages.length);
  const { title, paragraphs: titled } = markTitle(firstPages, body, stated.title);
  yield* markAsides(titled.concat(rest), body, title);
  const opening = body.isPaper ? markFrontMatter(titled, body) : titled;
  const facts = {
    author: findAuthor(opening, stated.author),
    publishedAt: findPublishedAt(opening),
  };

  let paragraphs = opening.concat(rest);
  yield* markPrintedContents(paragraphs);
  paragraphs = yield* markHeadings(paragraphs, body, joiner);
  paragraphs = yield* placeBookmarks(paragraphs, sectionBookmarks(stated.bookmarks, title));
  yield* markReferences(paragraphs);
  yield* setLevels(paragraphs.filter(isHeading), body);
  paragraphs = yield* joinParagraphs(paragraphs, body, joiner);
  return { title, content: yield* toContent(paragraphs, facts) };
}
