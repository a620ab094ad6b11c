import { latin1fromString } from '@exodus/bytes/single-byte.js';
import { expectResultOrRefusal } from '../../support/damage.js';
import { readPdf } from '../../support/documents.js';
import { pdfObjects, pdfSource } from '../../support/pdfFile.js';
import { readDrawn } from './reading.js';
import { bold, contentsOf, page, PROSE, styled } from './typesetting.js';

const TITLE = bold('How Sea Walls Stand', 20);

describe('without bookmarks', () => {
  test.each([
    ['numbers', ['1. Stone', '1.1 Cutting', '2. Mortar']],
    [
      'small capitals',
      [styled('I. STONE', { size: 9 }), 'A. Cutting', styled('II. MORTAR', { size: 9 })],
    ],
    ['weight and size', [bold('Stone', 14), bold('Cutting'), bold('Mortar', 14)]],
    ['weight and capitals', [bold('STONE'), bold('Cutting'), bold('MORTAR')]],
  ])('sections and their levels are told by %s', async (_, headings) => {
    const paper = await readDrawn(
      page(TITLE, bold('Abstract'), PROSE, ...headings.flatMap((each) => [each, PROSE])),
    );
    const [first, lesser, second] = headings.map((each) => each.lines?.[0] ?? each);
    expect(contentsOf(paper)).toEqual(['# Abstract', `# ${first}`, `## ${lesser}`, `# ${second}`]);
  });

  test('a printed table of contents and a numbered list are not sections', async () => {
    const entries = ['1 Stone\t2', '2 Mortar\t5', '3 Tides\t9'].map((line) => bold(line));
    const list = ['1. Cut the stone', '2. Carry it out', '3. Wait'];
    const report = await readDrawn([
      page(TITLE, bold('Contents'), ...entries),
      page(bold('1 Stone'), PROSE, list, PROSE),
    ]);
    expect(contentsOf(report)).toEqual(['# Contents', '# 1 Stone']);
  });
});

describe('with bookmarks', () => {
  // The pages are objects 10 and 12.
  function bookmarked(last = '/Title (Tides) /Dest [12 0 R /XYZ 0 655 0]') {
    const objects = pdfObjects({
      contents: [
        page(TITLE, PROSE, 'I Stone', PROSE),
        page(
          ['Cutting. The wall was built by people who would not ever', ...PROSE.slice(1)],
          'The sea rose.',
        ),
      ],
      extras: [
        '<< /First 5 0 R >>',
        '<< /Title (How Sea Walls Stand) /Dest [10 0 R /Fit] /First 6 0 R >>',
        '<< /Title (Stone) /A << /S /GoTo /D (stone) >> /First 7 0 R /Next 8 0 R >>',
        '<< /Title (Cutting) /Dest [12 0 R /Fit] >>',
        `<< ${last} >>`,
        '<< /Names [(stone) << /D [10 0 R /Fit] >>] >>',
      ],
    });
    objects[0] = '<< /Pages 2 0 R /Outlines 4 0 R /Names << /Dests << /Kids [9 0 R] >> >> >>';
    return latin1fromString(pdfSource(objects));
  }

  test('each is a section, and the text that it names is a heading', async () => {
    const report = await readPdf(bookmarked());
    const { text, sections } = report.content;
    expect(contentsOf(report)).toEqual(['# Stone', '## Cutting', '# Tides']);
    expect(sections.map(({ start }) => text.slice(start).split('\n')[0])).toEqual([
      'I Stone',
      'Cutting.',
      'The sea rose.',
    ]);
    const headings = report.blocks.filter(({ type }) => type === 'heading');
    expect(headings.map(({ level }) => level)).toEqual([1, 2, 3]);
  });

  test.each([
    ['leads nowhere and goes round', '/Title (Lost) /Dest (lost) /Next 6 0 R'],
    ['is for a figure', '/Title (Figure 1: A wall) /Dest [12 0 R /Fit]'],
  ])('one that %s is left out', async (_, last) => {
    expect(contentsOf(await readPdf(bookmarked(last)))).toEqual(['# Stone', '## Cutting']);
  });

  test('a file, however damaged, gives a result or a refusal', () =>
    expectResultOrRefusal(bookmarked(), readPdf));
});
