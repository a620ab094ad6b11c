import { Paths } from 'expo-file-system';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from 'expo-sharing';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import { t } from '../i18n/index.js';
import { onArrival } from './arrivals.js';
import { adoptFile } from './scratchFiles.js';

/**
 * ShareInbox
 * `onShare(listener)` passes it `{ text }` or `{ file }` once for each share, starting with the one
 * that launched the app, and returns its own cancel function. It takes one listener at a time. The
 * file (see files.js) can be read for as long as the app runs.
 */
export function createShareInbox({ foreground, log }) {
  const inTurn = pLimit(1);
  return {
    onShare: (listener) =>
      onArrival(foreground, async () => {
        const share = await inTurn(() => takeShare(log));
        if (share) listener(share);
      }),
  };
}

async function takeShare(log) {
  const payload = waitingPayload(log);
  if (!payload) return null;
  const file = await takeFile(payload, log);
  // Another share may have taken its place while the file was being copied.
  if (waitingPayload(log)?.value === payload.value) clearSharedPayloads();
  return file ? { file } : { text: payload.value };
}

// An iOS app may send a file or a link together with its title.
function waitingPayload(log) {
  try {
    const payloads = getSharedPayloads();
    const ofType = (type) => payloads.find(({ shareType }) => shareType === type);
    return ofType('file') ?? ofType('url') ?? ofType('text') ?? payloads[0];
  } catch (error) {
    // iOS throws when the app is built without its share extension.
    log.error('share sheet', error);
    return undefined;
  }
}

async function takeFile({ shareType, value }, log) {
  if (Platform.OS === 'ios') {
    return ['text', 'url'].includes(shareType) ? null : adoptFile(value, Paths.basename(value));
  }
  // Android calls a text/xml file "text". Links are never resolved, since that would request them.
  if (!value.startsWith('content://')) return null;
  const [resolved] = await getResolvedSharedPayloadsAsync().catch(log.caught('share sheet', []));
  return adoptFile(resolved?.contentUri, resolved?.originalName ?? t('share.unnamedFile'));
}
