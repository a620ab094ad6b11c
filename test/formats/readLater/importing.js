import { readWholeImport } from '../../support/transfer.js';

export const bytesOf = (file) => (typeof file === 'string' ? new TextEncoder().encode(file) : file);

export const read = (file, options) => readWholeImport(bytesOf(file), options);

/** The error that `file` is refused with. */
export async function refusalOf(file) {
  try {
    await read(file);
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

export const savedTextOf = ({ content }) => content?.text;
