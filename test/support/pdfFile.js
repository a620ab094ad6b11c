import {
  latin1fromString,
  latin1toString,
  windows1252fromString,
} from '@exodus/bytes/single-byte.js';

// Writes small PDFs. Their sources are strings with one character for each byte.

const LINE_LENGTH = 80;
const LEADING = 14;
const MARGIN = 72;

const HELVETICA =
  '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>';

/** A PDF with a page for each text, in which blank lines part the paragraphs. */
export function pdfFile({ title, pages }) {
  const wrapped = pages.map((text) => text.split(/\n\s*\n/).flatMap((each) => [...wrap(each), '']));
  const height = Math.max(792, ...wrapped.map((lines) => lines.length * LEADING + 2 * MARGIN));
  const contents = wrapped.map((lines) => drawLines(lines, { y: height - MARGIN }));
  return drawnPdf({ title, contents, height });
}

/** A PDF from `pdfObjects`' options. */
export const drawnPdf = (options) => latin1fromString(pdfSource(pdfObjects(options)));

/**
 * The objects of a PDF with a page for each of `contents`, to be numbered from 1. The catalogue,
 * page tree and properties come first, then `extras` from 4 on, then each page and its content.
 * `font` is /F1. `pack` turns a page's content into its stream.
 */
export function pdfObjects({
  contents,
  title,
  font = HELVETICA,
  resources = '',
  extras = [],
  height = 792,
  pack = stream,
}) {
  const pageNumber = (index) => 4 + extras.length + 2 * index;
  const kids = contents.map((_, index) => `${pageNumber(index)} 0 R`).join(' ');
  const bold = HELVETICA.replace('Helvetica', 'Helvetica-Bold');
  return [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Kids [${kids}] /Count ${contents.length} /MediaBox [0 0 612 ${height}]
    /Resources << /Font << /F1 ${font} /Plain ${HELVETICA} /Bold ${bold} >> ${resources} >> >>`,
    title ? `<< /Title <feff${utf16Hex(title)}> >>` : '<< >>',
    ...extras,
    ...contents.flatMap((content, index) => [
      `<< /Type /Page /Parent 2 0 R /Contents ${pageNumber(index) + 1} 0 R >>`,
      pack(content),
    ]),
  ];
}

/** Objects as a file with a cross-reference table. */
export function pdfSource(objects, trailer = '') {
  let source = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    table += `${String(source.length).padStart(10, '0')} 00000 n \n`;
    source += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const entries = `/Size ${objects.length + 1} /Root 1 0 R /Info 3 0 R ${trailer}`;
  return `${source}${table}trailer\n<< ${entries} >>\nstartxref\n${source.length}\n%%EOF\n`;
}

export function stream(data, entries = '') {
  const source = typeof data === 'string' ? data : latin1toString(data);
  return `<< /Length ${source.length} ${entries} >>\nstream\n${source}\nendstream`;
}

/** Content that sets lines one under another, the first at `x`, `y`. */
export function drawLines(lines, options = {}) {
  const { x = MARGIN, y = 600, font = 'F1', size = 11, leading = LEADING } = options;
  const shown = lines.map((line) => `${literal(line)} Tj T*\n`).join('');
  return `BT /${font} ${size} Tf ${leading} TL ${x} ${y} Td\n${shown}ET\n`;
}

export function utf16Hex(text) {
  return text.replace(/[^]/g, (unit) => unit.charCodeAt(0).toString(16).padStart(4, '0'));
}

function literal(text) {
  return `(${latin1toString(windows1252fromString(text)).replace(/[()\\]/g, '\\$&')})`;
}

function wrap(paragraph) {
  const lines = [];
  for (const word of paragraph.trim().split(/\s+/)) {
    const fits = lines.length > 0 && lines.at(-1).length + word.length < LINE_LENGTH;
    lines.push(fits ? `${lines.pop()} ${word}` : word);
  }
  return lines;
}
