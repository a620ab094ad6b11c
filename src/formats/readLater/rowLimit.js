import { MAX_IMPORT_ROWS } from '../../config/limits.js';
import { AppError } from '../../i18n/AppError.js';

const MATCHES_PER_STEP = 5000;

export function tooManyRows() {
  return new AppError('tooManyRows', { most: MAX_IMPORT_ROWS.toLocaleString('en') });
}

/**
 * Steps that say whether the global `pattern` matches more often than an import may have rows.
 * Counting takes a moment, where reading that many rows takes several seconds.
 */
export function* exceedsRowLimit(text, pattern) {
  const search = new RegExp(pattern);
  let count = 0;
  while (count <= MAX_IMPORT_ROWS && search.test(text)) {
    if (count % MATCHES_PER_STEP === 0) yield 0;
    count += 1;
  }
  return count > MAX_IMPORT_ROWS;
}
