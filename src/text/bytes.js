import { MEGABYTE } from '../config/limits.js';
import { AppError } from '../i18n/AppError.js';

export function refuseIfLarger(size, maxBytes) {
  if (size > maxBytes) throw new AppError('tooLarge', { megabytes: maxBytes / MEGABYTE });
}

export function joinBytes(parts) {
  if (parts.length === 1) return parts[0];
  const joined = new Uint8Array(parts.reduce((size, part) => size + part.length, 0));
  let at = 0;
  for (const part of parts) {
    joined.set(part, at);
    at += part.length;
  }
  return joined;
}
