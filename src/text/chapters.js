import { indexAt, sectionsOf } from './content.js';
import { progressAt } from './progress.js';
import { remembered } from './remembered.js';

function withEnds(content, sections, endOf) {
  return sections.map((section, index) => {
    const end = endOf(section, index)?.start ?? content.text.length;
    return {
      ...section,
      end,
      from: progressAt(content, section.start),
      to: progressAt(content, end),
    };
  });
}

/** Every section, as `{ title, level, start, end }`, with `from` and `to` as the same in progress. */
export const listSections = remembered((content) => {
  const all = sectionsOf(content);
  return withEnds(content, all, ({ level }, index) => {
    let next = index + 1;
    while (all[next]?.level > level) next += 1;
    return all[next];
  });
});

// The top level that divides the text, or in a book of a few parts the level below that.
const listChapters = remembered((content) => {
  const all = sectionsOf(content);
  const depths = [...new Set(all.map(({ level }) => level))].sort();
  const upTo = (depth) => all.filter(({ level }) => level <= depth);
  const top = upTo(depths.find((depth) => upTo(depth).length > 4) ?? depths.at(-1));
  return withEnds(content, top, (_, index) => top[index + 1]).filter(({ from, to }) => to > from);
});

/** The chapter that holds an offset, in the same form, or null before the first. */
export function chapterAt(content, offset) {
  const chapters = listChapters(content);
  const chapter = chapters[indexAt(chapters, offset)];
  return chapter?.start <= offset ? chapter : null;
}
