import { MAX_PDF_PAGE_BYTES, MAX_UNPACKED_BYTES } from '../../../config/limits.js';
import { AppError } from '../../../i18n/AppError.js';
import { refuseIfLarger } from '../../../text/bytes.js';

/** What `read` returns, or null if that part of the file is broken. A refusal ends the reading. */
export function unlessBroken(read) {
  try {
    return read();
  } catch (error) {
    if (error instanceof AppError) throw error;
    return null;
  }
}

/** Counts bytes by page and by file, so that many small bombs are refused like one large one. */
export class ByteMeter {
  constructor() {
    this.inFile = 0;
    this.onPage = 0;
  }

  count(size) {
    refuseIfLarger((this.inFile += size), MAX_UNPACKED_BYTES);
    refuseIfLarger((this.onPage += size), MAX_PDF_PAGE_BYTES);
  }

  startPage() {
    this.onPage = 0;
  }
}
