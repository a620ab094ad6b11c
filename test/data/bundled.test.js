import { MONOGRAM_COLOURS, palettes } from '../../src/config/tokens.js';
import directory from '../../src/data/directory.json';
import { sampleArticles } from '../../src/data/samples.js';
import { idOfAddress } from '../../src/rules/identity.js';
import { countWords } from '../../src/text/words.js';

test('the directory has over 120 different sites in 12 topics', () => {
  expect(directory.length).toBeGreaterThan(120);
  expect(new Set(directory.map(({ feedUrl }) => idOfAddress(feedUrl))).size).toBe(directory.length);
  expect(new Set(directory.map(({ topic }) => topic)).size).toBe(12);
});

test.each(sampleArticles)('$title is 500 to 700 words', ({ text }) => {
  expect(Math.abs(countWords(text) - 600)).toBeLessThanOrEqual(100);
});

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const value = parseInt(pair, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

function isWeak(colours) {
  const [darker, lighter] = colours.map(luminance).sort((a, b) => a - b);
  return lighter / darker < 4.5;
}

test.each(Object.entries(palettes))(
  '%s text has a contrast of 4.5 wherever it is drawn',
  (_, palette) => {
    const inks = ['text', 'secondary', 'faint', 'accent', 'danger'];
    const pairs = ['ground', 'card', 'tint', 'sheet'].flatMap((ground) =>
      inks.map((ink) => [ink, ground]),
    );
    const weak = [
      ...pairs,
      ['dimmed', 'card'],
      ['onAccent', 'accent'],
      ['onAccent', 'danger'],
      ['text', 'kept'],
      ['text', 'found'],
    ].filter((pair) => isWeak(pair.map((name) => palette[name])));
    expect(weak).toEqual([]);
  },
);

test('so has the white letter of a monogram', () => {
  expect(MONOGRAM_COLOURS.filter((colour) => isWeak([colour, '#FFFFFF']))).toEqual([]);
});
