import { MAX_PDF_PAGE_BYTES, MAX_UNPACKED_BYTES } from '../../../config/limits.js';
import { AppError } from '../../../i18n/AppError.js';
import { refuseIfLarger } from '../../../text/bytes.js';

/** The file's index has misled us. Reading starts again with one made by searching the file. */
export class BrokenIndex extends Error {}

function passOver(error) {
  if (error instanceof AppError || error instanceof BrokenIndex) throw error;
  return null;
}

/** What `read` returns, or null if that part of the file is broken. A refusal ends the reading. */
export function unlessBroken(read) {
  try {
    return read();
  } catch (error) {
    return passOver(error);
  }
}

/** `unlessBroken`, for work that is done in steps. */
export function* stepsUnlessBroken(steps) {
  try {
    return yield* steps;
  } catch (error) {
    return passOver(error);
  }
}

/** Counts bytes by page and by file, so that many small bombs are refused like one large one. */
export class ByteMeter {
  constructor() {
    this.inFile = 0;
    this.onPage = 0;
  }

  count(size) {
    this.countInFile(size);
    refuseIfLarger((this.onPage += size), MAX_PDF_PAGE_BYTES);
  }

  countInFile(size) {
    refuseIfLarger((this.inFile += size), MAX_UNPACKED_BYTES);
  }

  startPage() {
    this.onPage = 0;
  }
}
