import { readImport } from '../../../src/formats/readImport.js';
import { runSteps } from '../../../src/text/steps.js';

export const bytesOf = (file) => (typeof file === 'string' ? new TextEncoder().encode(file) : file);

export const read = (file, options) => readImport(bytesOf(file), options);

/** The error that `file` is refused with. */
export function refusalOf(file) {
  try {
    read(file);
  } catch (error) {
    return error;
  }
  throw new Error('The file was accepted.');
}

export function article(path, title, saved, rest) {
  const savedAt = saved ? Date.parse(saved) : null;
  return {
    url: `https://example.com/${path}`,
    title,
    savedAt,
    isArchived: false,
    folder: null,
    tags: [],
    ...rest,
  };
}

export const savedTextOf = ({ readContent }) => readContent && runSteps(readContent()).text;
