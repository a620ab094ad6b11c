import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readPdf } from '../../support/documents.js';
import { drawnPdf, stream } from '../../support/pdfFile.js';

/** What every fixture says. They are one `pdfFile`, packed or encrypted by qpdf. */
export const FIXTURE = { state: 'ok', title: 'The spare key', text: 'It is under the flowerpot.' };

export const fixture = (name) =>
  new Uint8Array(readFileSync(join(__dirname, 'fixtures', `${name}.pdf`)));

/** Reads a PDF with this content on its page, or on each of its pages. */
export const readDrawn = (content, options) =>
  readPdf(drawnPdf({ contents: [content].flat(), ...options }));

export const textOf = async (content, options) => (await readDrawn(content, options)).text;

export const paragraphsOf = async (content) => (await textOf(content)).split(/\n+/);

/** Text operators, in /F1 at 10 points in the middle of the page. */
export const inText = (operators) => `BT /F1 10 Tf 72 500 Td ${operators} ET\n`;

export const form = (content, entries = '') => stream(content, `/Subtype /Form ${entries}`);
