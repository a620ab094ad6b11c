import { t } from './index.js';

/** A failure we expect, with a message fit for the listener. `code` names an `error.` string. */
export class AppError extends Error {
  constructor(code, values, options) {
    super(t(`error.${code}`, values), options);
    this.name = 'AppError';
    this.code = code;
  }
}

/** Words to show for any error. Raw error text never reaches a screen. */
export function explain(error) {
  return error instanceof AppError ? error.message : t('error.unexpected');
}
