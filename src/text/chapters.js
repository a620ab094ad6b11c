import { indexAt, sectionsOf } from './content.js';
import { progressAt } from './progress.js';

const outlines = new WeakMap();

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

function outlineOf(content) {
  if (!outlines.has(content)) {
    const all = sectionsOf(content);
    const nextAtLevel = ({ level }, index) =>
      all.find((later, at) => at > index && later.level <= level);
    // The top level that divides the text, or in a book of a few parts the level below that.
    const depths = [...new Set(all.map(({ level }) => level))].sort();
    const upTo = (depth) => all.filter(({ level }) => level <= depth);
    const top = upTo(depths.find((depth) => upTo(depth).length > 4) ?? depths.at(-1));
    const chapters = withEnds(content, top, (_, index) => top[index + 1]).filter(
      ({ from, to }) => to > from,
    );
    outlines.set(content, { sections: withEnds(content, all, nextAtLevel), chapters });
  }
  return outlines.get(content);
}

/** Every section, as `{ title, level, start, end }`, with `from` and `to` as the same in progress. */
export const listSections = (content) => outlineOf(content).sections;

/** The chapter that holds an offset, in the same form, or null before the first. */
export function chapterAt(content, offset) {
  const { chapters } = outlineOf(content);
  const chapter = chapters[indexAt(chapters, offset)];
  return chapter?.start <= offset ? chapter : null;
}
