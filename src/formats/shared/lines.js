import { MAX_TEXT_LINES } from '../../config/formatLimits.js';
import { AppError } from '../../i18n/AppError.js';

/** The lines of a text. Each may keep a carriage return at its end. */
export function splitLines(text) {
  const lines = text.split(text.includes('\n') ? '\n' : '\r', MAX_TEXT_LINES + 1);
  if (lines.length <= MAX_TEXT_LINES) return lines;
  throw new AppError('tooManyLines', { most: MAX_TEXT_LINES.toLocaleString('en') });
}
