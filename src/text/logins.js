import { toBase64 } from '@exodus/bytes/base64.js';

const LOGIN = /^(https?:\/\/)([^/?#]*)@/i;
const ESCAPED_BYTE = /%([\da-f]{2})/gi;

/** An address without its `name:password@`, and that as a `login` for the Authorization header. */
export function splitLogin(address) {
  const written = LOGIN.exec(address)?.[2];
  if (written === undefined) return { url: address, login: null };
  const pair = encodeURI(written.includes(':') ? written : `${written}:`)
    .replaceAll('%25', '%')
    .replace(ESCAPED_BYTE, (_, hex) => String.fromCharCode(parseInt(hex, 16)));
  return {
    url: address.replace(LOGIN, '$1'),
    login: toBase64(Uint8Array.from(pair, (byte) => byte.charCodeAt(0))),
  };
}

export function withLogin(url, name, password) {
  return url.replace(
    '://',
    () => `://${encodeURIComponent(name)}:${encodeURIComponent(password)}@`,
  );
}

export const authorization = (login) => (login ? { Authorization: `Basic ${login}` } : {});

export const isSameOrigin = (one, other) => new URL(one).origin === new URL(other).origin;

export const isLessSecure = (address, than) => /^http:/i.test(address) && /^https:/i.test(than);
