import { buildContent } from '../../../text/content.js';
import { forEachInSteps } from '../../../text/steps.js';
import { isHeading, Role } from './roles.js';
import { withTabs } from './tables.js';

const DEEPEST_HEADING = 6;
// With less of its text in prose than this, a file is a table or a list, and that is what to read.
const LEAST_PROSE = 0.03;

/** Content from paragraphs that have their roles. `facts` are added to it. */
export function* toContent(paragraphs, facts) {
  const speaksAll = hasNoProse(paragraphs);
  const hasBookmarks = paragraphs.some(({ bookmarks }) => bookmarks);
  const parts = [];
  const sections = [];
  yield* forEachInSteps(paragraphs, (paragraph, index) => {
    const { role, text, level, page, bookmarks } = paragraph;
    const part = toPart(paragraph, speaksAll);
    const before = paragraphs[index - 1];
    const isMore = role?.separator && before?.role === role && before.page === page && !speaksAll;
    if (isMore) parts.at(-1).text += role.separator + part.text;
    else parts.push(part);
    const opened = !hasBookmarks && isHeading(paragraph) ? [{ title: text, level }] : bookmarks;
    opened?.forEach((section) => sections.push({ section, block: parts.length - 1 }));
  });

  yield;
  const content = buildContent(parts, facts);
  // Sections are listed even when they are only the headings, so that the title is not among them.
  const listed = sections.map(({ section: { title, level }, block }) => {
    return { title, level, start: content.blocks[block].start };
  });
  const hasHeadings = listed.length > 0 || parts.some(({ type }) => type === 'heading');
  return { ...content, sections: hasHeadings ? listed : null };
}

function hasNoProse(paragraphs) {
  let prose = 0;
  let all = 0;
  for (const { role, text } of paragraphs) {
    all += text.length;
    if (!role) prose += text.length;
  }
  return prose < all * LEAST_PROSE;
}

function toPart(paragraph, speaksAll) {
  const { role, text, level } = paragraph;
  if (role?.type === 'heading') {
    const isSpoken = role.isSpoken || speaksAll;
    return { type: 'heading', text, level: Math.min(level + 1, DEEPEST_HEADING), isSpoken };
  }
  if (!role || speaksAll) return { type: 'paragraph', text };
  if (role === Role.TABLE_ROW)
    return { type: 'table', text: withTabs(paragraph), hasHeader: false };
  return { type: role.type, text, isSpoken: role.isSpoken };
}
