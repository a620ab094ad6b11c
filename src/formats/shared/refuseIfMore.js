import { AppError } from '../../i18n/AppError.js';

/** Throws the AppError `code`, whose message names the `most` that there may be. */
export function refuseIfMore(count, most, code) {
  if (count > most) throw new AppError(code, { most: most.toLocaleString('en') });
}
