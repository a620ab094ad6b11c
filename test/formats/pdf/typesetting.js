import { drawLines } from '../../support/pdfFile.js';

export const OPENING = [
  'The wall was built by people who knew that they would not',
  'live to see it finished, and who cut the stone in the winter at',
];
export const ENDING = [
  'Thornwick, and carried it along the shore in summer when',
  'the sea allowed them to work between one tide and the next.',
];
export const PROSE = [...OPENING, ...ENDING];
export const SENTENCE = PROSE.join(' ');

export const styled = (lines, style) => ({ lines: [lines].flat(), ...style });
export const bold = (line, size = 11) => styled(line, { font: 'Bold', size });
export const small = (lines) => styled(lines, { size: 8 });

/** A page's content, with its blocks one under another. A tab in a line starts a new cell. */
export function page(...blocks) {
  let y = 740;
  let content = '';
  for (const block of blocks) {
    const { lines, size = 11, x = 72, font } = block.lines ? block : styled(block);
    for (const line of lines) {
      y -= size * 1.25;
      for (const [index, cell] of line.split('\t').entries())
        content += drawLines([cell], { x: x + index * 110, y, size, font });
    }
    y -= 12;
  }
  return content;
}

export const spokenOf = ({ text }) => text.split(/\n+/);
export const silentOf = ({ blocks }) =>
  blocks.filter(({ isSpoken }) => !isSpoken).map(({ type, text }) => [type, text]);
export const contentsOf = ({ contents }) =>
  contents.map(({ title, level }) => `${'#'.repeat(level)} ${title}`);
