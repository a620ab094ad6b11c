/** How getting an item's text ended. Each failure has a `reason.` string of the same name. */
export const Outcome = {
  PENDING: 'pending',
  OK: 'ok',
  // Reported but never stored, since it says nothing about the item.
  NO_CONNECTION: 'noConnection',
  LOAD_FAILED: 'loadFailed',
  CUT_SHORT: 'cutShort',
  PAYWALL: 'paywall',
  TOO_SHORT: 'tooShort',
  GONE: 'gone',
  NON_ENGLISH: 'nonEnglish',
  MEDIA: 'media',
  BINARY: 'binary',
  TOO_LARGE: 'tooLarge',
  FEED: 'feed',
  PDF_SCANNED: 'pdfScanned',
  PDF_LOCKED: 'pdfLocked',
  PDF_DAMAGED: 'pdfDamaged',
  EPUB_LOCKED: 'epubLocked',
  EPUB_DAMAGED: 'epubDamaged',
  NO_TEXT: 'noText',
};

/** After these, a fetch may still bring more. Any other outcome lasts until the listener asks. */
export const RETRYABLE_OUTCOMES = [Outcome.PENDING, Outcome.LOAD_FAILED, Outcome.CUT_SHORT];
