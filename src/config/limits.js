import { DAY, MINUTE, SECOND } from './time.js';

export const MEGABYTE = 1024 * 1024;

// Input past one of these is refused. Each is well above what people really bring.
export const MAX_FEED_BYTES = 20 * MEGABYTE;
export const MAX_FEED_ENTRIES = 10_000;
export const MAX_FEED_ELEMENTS = 200_000;
export const MAX_PAGE_BYTES = 10 * MEGABYTE;
export const MAX_PDF_BYTES = 100 * MEGABYTE;
export const MAX_PDF_PAGES = 2000;
export const MAX_IMPORT_BYTES = 100 * MEGABYTE;
export const MAX_IMPORT_ROWS = 200_000;
export const MAX_IMPORT_FEEDS = 10_000;
export const MAX_UNPACKED_BYTES = 200 * MEGABYTE;
// A PDF page is unpacked in one go, so it gets only a fraction. That keeps a refusal quick.
export const MAX_PDF_PAGE_BYTES = MAX_UNPACKED_BYTES / 8;
export const MAX_BACKUP_RECORD_BYTES = 50 * MEGABYTE;
export const MAX_NESTING = 500;

// How long a request may go without progress, and how long it may take in all.
export const REQUEST_TIMEOUT = 15 * SECOND;
export const FEED_TIME_LIMIT = 2 * MINUTE;
export const DOCUMENT_TIME_LIMIT = 20 * MINUTE;

export const FEEDS_AT_ONCE = 6;
export const POST_LIFETIME = 14 * DAY;
export const SNOOZE_LENGTH = 7 * DAY;

export const MIN_ARTICLE_WORDS = 150;
export const MIN_FULL_POST_WORDS = 300;

export const PICKS_PER_DAY = 3;
export const PICK_TRIES_PER_DAY = 50;
export const NEW_POSTS_SHOWN = 10;
export const MAX_QUEUE_LENGTH = 100;
export const MAX_FOLDER_NAME_LENGTH = 60;

export const RATE = { min: 0.75, max: 3, step: 0.05 };
export const SKIP_SECONDS = 15;
export const SLEEP_MINUTES = [15, 30, 60];
export const END_OF_ITEM = 'endOfItem';
export const END_OF_SECTION = 'endOfSection';
// The silence before each of these at normal speed, beyond the voice's own between sentences.
export const PAUSES = { item: 200, paragraph: 450, heading: 900, article: 1500 };
export const DOUBLE_TAP = 0.5 * SECOND;
export const MAX_ARTICLE_PAGES = 20;
export const BORROWED_TITLE_LENGTH = 70;

export const MAX_PICTURE_BYTES = 8 * MEGABYTE;
export const PICTURE_STORE_BYTES = 300 * MEGABYTE;
export const DOWNLOADS_AT_ONCE = 6;
