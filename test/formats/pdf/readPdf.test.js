import { readPdf } from '../../../src/formats/pdf/readPdf.js';
import { pdfFile } from '../../support/pdfFile.js';

test('reads the title and the paragraphs of every page', async () => {
  const pages = ['The tide came in (at last).\n\nIt’s a café now.', 'Nobody minded.'];
  expect(await readPdf(pdfFile({ title: 'Tides — a note', pages }))).toEqual({
    state: 'ok',
    title: 'Tides — a note',
    text: pages.join('\n\n'),
  });
});
