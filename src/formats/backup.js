import { MAX_BACKUP_RECORD_BYTES, MEGABYTE } from '../config/limits.js';
import { AppError } from '../i18n/AppError.js';
import { resolveAddress } from '../text/addresses.js';
import { refuseIfLarger } from '../text/bytes.js';

// A backup is JSON Lines: a header, one record a line, and a last line that counts the records.
const VERSION = 1;
const HEADER = /^\s*\{"earleafBackup":(\d+)/;

const text = (value) => typeof value === 'string';
const address = (value) => text(value) && resolveAddress(value) === value;
const flag = (value) => typeof value === 'boolean';
const whole = (value) => Number.isSafeInteger(value) && value >= 0;
const optional = (check) => (value) => value === null || check(value);
const oneOf = (names) => (value) => names.split(' ').includes(value);

// These fields are the format: no others are written or read.
const RECORDS = {
  prefs: { prefs: (value) => typeof value === 'object' && value !== null },
  folder: { name: text },
  site: {
    feedUrl: address,
    homeUrl: address,
    title: text,
    topic: optional(text),
    playFirst: flag,
    saveEvery: flag,
  },
  article: {
    id: (value) => text(value) && /^[\w-]+$/.test(value),
    kind: oneOf('web pdf sample savedPost'),
    url: (value, { kind }) => address(value) || (value === null && kind !== 'web'),
    title: text,
    siteName: text,
    date: whole,
    folder: optional(text),
    listenState: oneOf('unheard partial heard dropped'),
    snoozedUntil: optional(whole),
    fetchState: oneOf('pending full summaryOnly failed'),
    readState: oneOf(
      'pending ok noConnection paywall tooShort loadFailed gone nonEnglish media tooLarge ' +
        'feed pdfScanned pdfLocked pdfDamaged',
    ),
    position: whole,
    text,
  },
};

function ownFields(type, source) {
  const record = { type };
  for (const name of Object.keys(RECORDS[type])) record[name] = source[name];
  return record;
}

/** Passes a backup to `write` piece by piece. `fill` is given `add(type, records)`. */
export async function writeBackup(write, createdAt, fill) {
  const line = (value) => `${JSON.stringify(value)}\n`;
  let count = 0;
  await write(line({ earleafBackup: VERSION, createdAt }));
  await fill((type, records) => {
    count += records.length;
    return write(records.map((record) => line(ownFields(type, record))).join(''));
  });
  await write(line({ type: 'end', count }));
}

export function isBackup(firstBytes) {
  return HEADER.test(new TextDecoder().decode(firstBytes));
}

/** Calls `onRecords(records, fractionRead)` for each piece of a file. Throws unless it is all sound. */
export async function readBackup(file, onRecords) {
  let lineNumber = 0;
  let count = 0;
  let promisedCount = null;

  await readLines(file, (lines, fractionRead) => {
    const records = [];
    for (const line of lines) {
      lineNumber += 1;
      const version = HEADER.exec(line)?.[1];
      if (version > VERSION) throw new AppError('backupTooNew');
      if (version || !line.trim()) continue;
      const record = parseRecord(line, lineNumber);
      if (record.type === 'end') promisedCount = record.count;
      else records.push(record);
    }
    count += records.length;
    return onRecords(records, fractionRead);
  });
  if (count !== promisedCount) throw new AppError('backupCutShort');
}

async function readLines(file, onLines) {
  const decoder = new TextDecoder();
  let unfinished = '';
  for (let offset = 0; offset < file.size; offset += MEGABYTE) {
    const end = Math.min(offset + MEGABYTE, file.size);
    const hasMore = end < file.size;
    const lines = decoder
      .decode(await file.read(offset, end - offset), { stream: hasMore })
      .split('\n');
    lines[0] = unfinished + lines[0];
    unfinished = hasMore ? lines.pop() : '';
    refuseIfLarger(unfinished.length, MAX_BACKUP_RECORD_BYTES);
    await onLines(lines, end / file.size);
  }
}

function parseRecord(line, lineNumber) {
  try {
    const record = JSON.parse(line);
    if (record.type === 'end') return record;
    const checks = Object.hasOwn(RECORDS, record.type) && Object.entries(RECORDS[record.type]);
    if (checks && checks.every(([name, check]) => check(record[name], record))) {
      return ownFields(record.type, record);
    }
  } catch {
    // Reported below, the same as a record with a wrong field.
  }
  throw new AppError('backupDamaged', { line: lineNumber });
}
