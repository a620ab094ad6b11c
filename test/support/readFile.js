import { describeDocument } from '../../scripts/inspect/describe.js';
import { formatOfFile } from '../../src/formats/documents.js';

export const bytesOf = (file) => (typeof file === 'string' ? new TextEncoder().encode(file) : file);

/** A file of the format with that `extension`, as `inspect` prints it, and with its `content`. */
export async function readFile(extension, file, options) {
  const document = await formatOfFile(`.${extension}`).read(bytesOf(file), options);
  return { ...document, ...describeDocument(document) };
}

/** Each block as "type: text". */
export const outlineOf = ({ blocks }) => blocks.map(({ type, text }) => `${type}: ${text}`);
