import { MEGABYTE } from '../config/limits.js';
import { AppError } from '../i18n/AppError.js';

export function refuseIfLarger(size, maxBytes) {
  if (size > maxBytes) throw new AppError('tooLarge', { megabytes: maxBytes / MEGABYTE });
}
