import { FEED_TIME_LIMIT, MAX_PICTURE_BYTES, PICTURE_STORE_BYTES } from '../config/limits.js';
import { DAY } from '../config/time.js';
import {
  deletePictures,
  findPicture,
  listSparePictures,
  markPictureUsed,
  measurePictures,
  writePicture,
} from '../database/pictures.js';
import { formatOfFile } from '../formats/documents.js';
import { measurePicture } from '../formats/picture.js';
import { AppError } from '../i18n/AppError.js';
import { keyOfPicture } from '../rules/pictures.js';
import { mayFollowLink, resolveAddress } from '../text/addresses.js';

/**
 * A picture as `{ uri, width, height }`, or null if there is none to show. `source` is from
 * rules/pictures.js, and `setting` is always, wifi or never. A failure that may pass is thrown.
 */
export async function loadPicture(app, source, { setting, isWanted = () => true }) {
  const key = keyOfPicture(source);
  const stored = await findStored(app, key);
  if (stored) return stored;
  const bytes = await app.limitPictures(() => isWanted() && readBytes(app, source, setting));
  const dimensions = bytes && measurePicture(bytes);
  if (!dimensions) return null;
  await writePicture(app.db, {
    ...dimensions,
    key,
    owner: source.owner,
    size: bytes.length,
    usedAt: app.clock.now(),
  });
  await app.pictures.put(key, bytes);
  if ((await measurePictures(app.db)) > PICTURE_STORE_BYTES)
    await app.once('trim pictures', () => trimPictures(app));
  return findStored(app, key);
}

async function findStored({ db, pictures, clock }, key) {
  const row = await findPicture(db, key);
  const uri = row && (await pictures.uriOf(key));
  if (!uri) return null;
  if (clock.now() - row.usedAt > DAY) await markPictureUsed(db, key, clock.now());
  return { uri, width: row.width, height: row.height };
}

async function readBytes(app, { src, foundAt, fileName }, setting) {
  if (!resolveAddress(src)) {
    const file = fileName && (await app.files.find(fileName));
    return file && formatOfFile(fileName).readPicture?.(file, src);
  }
  // A file has no address of its own, and is trusted no more than a public page.
  if (!mayFollowLink(src, foundAt ?? 'https://example.com') || !(await mayFetch(app, setting)))
    return null;
  const { ok, status, bytes, isCutShort } = await app.http.get(src, {
    headers: { Accept: 'image/webp, image/png, image/jpeg, image/*;q=0.8' },
    maxBytes: () => MAX_PICTURE_BYTES,
    timeLimit: FEED_TIME_LIMIT,
  });
  if (isCutShort || status === 429 || status >= 500) throw new AppError('unreachable');
  return ok && bytes;
}

async function mayFetch({ network }, setting) {
  if (setting === 'never') return false;
  if (!(await network.isOnline())) throw new AppError('offline');
  return setting === 'always' || network.isOnWifi();
}

export async function trimPictures({ db, pictures }) {
  const keys = await listSparePictures(db, PICTURE_STORE_BYTES);
  for (const key of keys) await pictures.discard(key);
  if (keys.length > 0) await deletePictures(db, keys);
}
