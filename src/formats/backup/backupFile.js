import { MAX_BACKUP_RECORD_BYTES, MEGABYTE } from '../../config/limits.js';
import { AppError } from '../../i18n/AppError.js';
import { refuseIfLarger } from '../../text/bytes.js';
import { RECORDS } from './records.js';
import { upgradeRecord } from './version1Records.js';

// A backup is JSON Lines: a header, one record a line, and a last line that counts the records.
const VERSION = 2;
const BYTES_AT_ONCE = MEGABYTE;
const LINES_AT_ONCE = 250;
const HEADER = /^\s*\{"earleafBackup":(\d+)(?:,"createdAt":(\d+))?/;

const ownFields = (type, source) => ({ type, ...RECORDS[type](source) });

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

/**
 * Calls `onRecords(records, fractionRead)` for each piece of a file, and resolves to when the backup
 * was made. Throws unless it is all sound.
 */
export async function readBackup(file, onRecords) {
  let header;
  let lineNumber = 0;
  let count = 0;
  let promisedCount = null;

  await readLines(file, (lines, fractionRead) => {
    const records = [];
    for (const line of lines) {
      lineNumber += 1;
      if (!line.trim()) continue;
      const record = header ? parseRecord(line, lineNumber, header) : (header = parseHeader(line));
      if (record.type === 'end') promisedCount = record.count;
      else if (record.type) records.push(record);
    }
    count += records.length;
    return onRecords(records, fractionRead);
  });
  if (count !== promisedCount) throw new AppError('backupCutShort');
  return header.createdAt;
}

function parseHeader(line) {
  const [, version, createdAt = 0] = HEADER.exec(line);
  if (version > VERSION) throw new AppError('backupTooNew');
  return { version: Number(version), createdAt: Number(createdAt) };
}

async function readLines(file, onLines) {
  const decoder = new TextDecoder();
  let unfinished = '';
  for (let offset = 0; offset < file.size; offset += BYTES_AT_ONCE) {
    const end = Math.min(offset + BYTES_AT_ONCE, file.size);
    const hasMore = end < file.size;
    const lines = decoder
      .decode(await file.read(offset, end - offset), { stream: hasMore })
      .split('\n');
    lines[0] = unfinished + lines[0];
    unfinished = hasMore ? lines.pop() : '';
    refuseIfLarger(unfinished.length, MAX_BACKUP_RECORD_BYTES);
    do await onLines(lines.splice(0, LINES_AT_ONCE), end / file.size);
    while (lines.length > 0);
  }
}

function parseRecord(line, lineNumber, { version, createdAt }) {
  try {
    const written = JSON.parse(line);
    if (written.type === 'end') return written;
    const record = version === 1 ? upgradeRecord(written, createdAt) : written;
    if (!Object.hasOwn(RECORDS, record.type)) throw new TypeError('A record has no known type.');
    return ownFields(record.type, record);
  } catch (cause) {
    throw new AppError('backupDamaged', { line: lineNumber }, { cause });
  }
}
