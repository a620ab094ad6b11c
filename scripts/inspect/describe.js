import { readEntry } from '../../src/jobs/feeds/toPost.js';
import { sectionsOf, spokenText, textIn } from '../../src/text/content.js';
import { runSteps } from '../../src/text/steps.js';

export const isoDate = (time) => (time === null ? null : new Date(time).toISOString());

export function describeContent(content) {
  const { author, publishedAt, image, isIncomplete } = content;
  return {
    text: spokenText(content),
    author,
    publishedAt: isoDate(publishedAt),
    image,
    isIncomplete,
    blocks: content.blocks.map((block) => {
      const { type, start, end, level = null, src = null, ...others } = block;
      return { type, text: textIn(content, block), level, src, ...others };
    }),
    contents: sectionsOf(content).map(({ title, level }) => ({ title, level })),
  };
}

export function describeDocument({ outcome, title, content }) {
  return { state: outcome, title, ...describeContent(content) };
}

export function describeFeed({ title, homeUrl, entries }, feedUrl) {
  const items = entries.map((entry) => ({
    title: entry.title,
    url: entry.url,
    ...describeContent(runSteps(readEntry(entry, homeUrl ?? feedUrl)).content),
  }));
  return { title, items };
}
