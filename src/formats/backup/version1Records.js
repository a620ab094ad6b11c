import { upgradeArticle } from '../../data/version1.js';
import { plainContent } from '../../text/plainContent.js';
import { progressAt } from '../../text/progress.js';

/** A record of backup 1 as one of today's. Its changes count as made when the backup was. */
export function upgradeRecord(record, createdAt) {
  if (record.type === 'site') {
    return { ...record, changedAt: record.playFirst || record.saveEvery ? createdAt : 0 };
  }
  if (record.type !== 'article') return record;

  const { date, folder, position, text } = record;
  const item = upgradeArticle({ ...record, savedAt: date }, createdAt);
  const content = { ...plainContent(text), isIncomplete: item.isIncomplete };
  const placedAt = position > 0 ? createdAt : 0;
  return {
    type: 'item',
    ...item,
    folder,
    content,
    position,
    progress: progressAt(content, position),
    placedAt,
  };
}
