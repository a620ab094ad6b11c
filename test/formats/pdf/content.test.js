import { drawLines } from '../../support/pdfFile.js';
import { form, inText, textOf } from './reading.js';

const raised = (text) => `/F1 6 Tf 4 Ts (${text}) Tj /F1 10 Tf 0 Ts`;

test.each([
  ['kerning within words and gaps between', '[(W) 80 (a) -40 (ve) -250 (form)] TJ', 'Wave form'],
  ['a gap made by letter spacing', '(Hig) Tj 3 Tc (ht) Tj 0 Tc [300 (ide)] TJ', 'High tide'],
  ['a space that is taken back', '[(The fi ) 278 (rst)] TJ', 'The first'],
  ['a letter-spaced heading', '3 Tc [(HIGH) -400 (TIDE)] TJ', 'HIGH TIDE'],
  ['stretched text', '200 Tz (Sea) Tj 35.6 0 Td (weed) Tj', 'Seaweed'],
  ['an accent set over its letter', '[(caf\\264) 440 (e)] TJ', 'café'],
  ['text drawn twice to look bold', '(Low water) Tj 0.3 0 Td (Low water) Tj', 'Low water'],
  ['a shadow', '(Low water) Tj 1.5 0 Td (Low water) Tj', 'Low water'],
  ['a note marker', `(It rose.) Tj ${raised('12')} ( It fell.) Tj`, 'It rose. It fell.'],
  ['a power', `(40 m) Tj ${raised('2')} ( of sail) Tj`, '40 m2 of sail'],
  ['a drop cap', '/F1 40 Tf (O) Tj /F1 10 Tf 34 24 Td (nce more) Tj', 'Once more'],
  ['text stated for a glyph', '/Span <</ActualText (Th)>> BDC (W) Tj EMC (e) Tj', 'The'],
  ['dot leaders', '(Tides . . . . . . . . 12) Tj', 'Tides 12'],
  ['the quote operators', `12 TL (It rose) Tj (and it) ' 1 0 (fell.) "`, 'It rose and it fell.'],
  ['text off the page', '(Seen) Tj 0 900 Td (Printer mark) Tj', 'Seen'],
  ['a slanted watermark', '(Seen) Tj 5 5 -5 5 100 100 Tm (DRAFT COPY) Tj', 'Seen'],
  ['a stamp up the margin', '(The body text) Tj 0 1 -1 0 20 300 Tm (Preprint) Tj', 'The body text'],
])('%s', async (_, operators, text) => {
  expect(await textOf(inText(operators))).toBe(text);
});

test.each(['0 1 -1 0 612 0', '-1 0 0 -1 612 792', '0 -1 1 0 0 792'])(
  'a page turned by %s reads from its own top',
  async (matrix) => {
    const content =
      drawLines(['Then it fell.'], { y: 300 }) + drawLines(['It', 'rose.'], { y: 400 });
    expect(await textOf(`${matrix} cm ${content}`)).toBe('It rose.\n\nThen it fell.');
  },
);

test('a form is read in its place, and changes nothing after it', async () => {
  const text = await textOf(`q 1 0 0 1 0 -300 cm /Note Do Q ${drawLines(['Above.'], { y: 450 })}`, {
    resources: '/XObject << /Note 4 0 R /Inner 5 0 R >>',
    extras: [
      form('/Inner Do', '/Matrix [1 0 0 1 0 -400]'),
      form(drawLines(['Below.'], { y: 1100 })),
    ],
  });
  expect(text).toBe('Above.\n\nBelow.');
});

test('the bytes of an inline image are not taken for operators', async () => {
  const image = 'BI /W 4 /H 4 ID (\xff EI \x80\x81([< \nEI\n';
  expect(await textOf(image + drawLines(['After the picture.']))).toBe('After the picture.');
});
