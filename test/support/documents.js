import { describeDocument } from '../../scripts/inspect/describe.js';
import * as page from '../../src/formats/article/readPage.js';
import * as pdf from '../../src/formats/pdf/readPdf.js';

// Documents as `inspect` prints them: with their `state`, spoken `text` and `blocks`.

const described = (document) => ({ ...document, ...describeDocument(document) });

export const readPage = (...args) => described(page.readPage(...args));
export const readPdf = async (...args) => described(await pdf.readPdf(...args));
