import { countSpokenWords, EMPTY_CONTENT, textIn } from '../text/content.js';
import { packContent, unpackContent } from '../text/packedContent.js';
import { plainContent } from '../text/plainContent.js';
import { excerpt } from '../text/words.js';
import { LIST, selectFor, updateEachRow } from './statements.js';

const EXCERPT_LENGTH = 220;

/** What an item's own row repeats of its content, so that lists never read that. */
export function describeContent(content) {
  const { author, image, isIncomplete } = content;
  const wordCount = countSpokenWords(content);
  return { author, image, isIncomplete, wordCount, excerpt: openingOf(content) };
}

function openingOf(content) {
  let opening = '';
  for (const block of content.blocks) {
    if (opening.length > EXCERPT_LENGTH) break;
    if (block.isSpoken && block.type !== 'heading') opening += ` ${textIn(content, block)}`;
  }
  return excerpt(opening.trimStart(), EXCERPT_LENGTH);
}

function toRow(id, content) {
  const { text, ...structure } = packContent(content);
  return [id, text, JSON.stringify(structure)];
}

/** The packed content that these columns hold. */
export function toPackedContent(text, structure, isIncomplete) {
  const packed = structure ? JSON.parse(structure) : packContent(plainContent(text));
  return Object.assign(packed, { text, isIncomplete: isIncomplete === 1 });
}

export async function readContent(db, id) {
  const row = await db.first(
    'SELECT text, structure, isIncomplete FROM contents JOIN items USING (id) WHERE id = ?',
    [id],
  );
  if (!row) return EMPTY_CONTENT;
  // Frozen, since callers share it, and since the store would otherwise freeze it block by block.
  return Object.freeze(unpackContent(toPackedContent(row.text, row.structure, row.isIncomplete)));
}

function writeRows(db, items, onConflict) {
  // Bytes reach SQLite without being converted on the way. Empty ones would be bound as NULL.
  const toBytes = (text) => text && new TextEncoder().encode(text);
  const placeholders = `(${Array(3).fill('CAST(? AS TEXT)')})`;
  return db.run(
    `INSERT INTO contents VALUES ${items.map(() => placeholders)} ON CONFLICT DO ${onConflict}`,
    items.flatMap(({ id, content }) => toRow(id, content).map(toBytes)),
  );
}

/** Takes anything with an `id` and a `content`. Content that is already stored stays. */
export async function insertContents(db, items) {
  const withText = items.filter(({ content }) => content?.blocks.length > 0);
  if (withText.length > 0) await writeRows(db, withText, 'NOTHING');
}

/** Takes items that each have a new `content`. */
export async function replaceContents(db, items) {
  await writeRows(db, items, 'UPDATE SET text = excluded.text, structure = excluded.structure');
  const described = ({ id, revision, content }) => ({
    id,
    ...describeContent(content),
    revision: revision + 1,
  });
  await updateEachRow(db, 'items', items.map(described));
}

/** A map from each of `ids` to its plain text. */
export async function readTexts(db, ids) {
  const rows = await selectFor(db, `SELECT id, text FROM contents WHERE id IN ${LIST}`, ids);
  return new Map(rows.map(({ id, text }) => [id, text]));
}
