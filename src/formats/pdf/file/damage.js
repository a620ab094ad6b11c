import { MAX_UNPACKED_BYTES } from '../../../config/limits.js';
import { AppError } from '../../../i18n/AppError.js';
import { refuseIfLarger } from '../../sizeLimit.js';

/** What `read` returns, or null if that part of the file is broken. A refusal ends the reading. */
export function unlessBroken(read) {
  try {
    return read();
  } catch (error) {
    if (error instanceof AppError) throw error;
    return null;
  }
}

/** Counts bytes over a whole file, so that many small bombs are refused like one large one. */
export function createByteMeter() {
  let total = 0;
  return (size) => refuseIfLarger((total += size), MAX_UNPACKED_BYTES);
}
