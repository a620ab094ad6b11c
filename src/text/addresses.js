import punycode from 'punycode/punycode.js';

const PLAIN_ADDRESS = /^https?:\/\/[\w.-]+(?::\d+)?(?:[/?#][!-~]*)?$/;
const PLAIN_ORIGIN = /^https?:\/\/[\w.:-]+(?=[/?#]|$)/;
const ADDRESS_PARTS =
  /^https?:\/\/(?:[^/?#]*@)?(?:www\.)?([^/?#]*)([^?#]*)(?:\?([^#]*))?(#(?:!\/?|\/)[^/].*?(?=\/?$))?/i;
const BARE_DOMAIN =
  /^(?:(?:[\p{L}\d-]+\.)+\p{L}{2,}|localhost|\d+(?:\.\d+){3})(?::\d+)?(?:[/?#]\S*)?$/u;
const TRACKING_PARAMETER =
  /^(?:utm_\w+|fbclid|gclid|dclid|gbraid|wbraid|msclkid|yclid|twclid|igshid|mc_[ce]id|mkt_tok|_hsenc|_hsmi|_ga|ref_src)(?:=|$)/i;
const PRIVATE_HOST = new RegExp(
  [
    String.raw`^[^.:]+$|\.(?:localhost|local|internal|lan|home\.arpa)$`,
    String.raw`^(?:(?:0|10|127)\.\d+|169\.254|192\.168|172\.(?:1[6-9]|2\d|3[01])|100\.(?:6[4-9]|[7-9]\d|1[01]\d|12[0-7]))\.\d+\.\d+$`,
    String.raw`^\[(?:::|f[cd]\w\w:|fe[89ab]\w:)`,
  ].join('|'),
);
const NOT_ASCII = /[^!-~]/;
const INVISIBLE = /[\u00ad\u200b\u2060\ufeff]|[\ufe00-\ufe0f]/g;
const MEDIA_FILE = /\.(?:mp3|m4[abv]|aac|og[agv]|opus|wav|flac|mp4|mov|webm|mkv|m3u8)$/i;
const MEDIA_PAGE =
  /^(?:(?:m\.)?youtube\.com\/(?:watch|shorts\/|live\/)|youtu\.be\/.|vimeo\.com\/\d|open\.spotify\.com\/|podcasts\.apple\.com\/)/i;

/** `link` as an absolute http or https address, or null if it is anything else. */
export function resolveAddress(link, base) {
  const trimmed = link?.trim();
  if (!trimmed) return null;
  // URL is slow JavaScript on phones, and most links need nothing from it.
  if (PLAIN_ADDRESS.test(trimmed)) return trimmed;
  try {
    const url = new URL(trimmed, base ?? undefined);
    if (url.protocol !== 'http:' && url.protocol !== 'https:') return null;
    if (NOT_ASCII.test(url.hostname)) url.hostname = asciiHost(url.hostname);
    return url.href;
  } catch {
    return null;
  }
}

// URL does this by itself everywhere but on phones.
function asciiHost(host) {
  return punycode.toASCII(host.replace(INVISIBLE, '').normalize('NFKC').toLowerCase());
}

/** The address in what someone typed or shared: a link, a bare domain, or words around a link. */
export function findAddress(input) {
  const text = input
    .trim()
    .replace(/^feed:(\/\/)?(?=(https?:)?)/i, (_, slashes, scheme) => (scheme ? '' : 'https://'));
  const link = /https?:\/\/[^\s<>"“”]+/i.exec(text)?.[0];
  if (link) return resolveAddress(link === text ? link : withoutTrailingPunctuation(link));
  return BARE_DOMAIN.test(text) ? resolveAddress(`https://${text}`) : null;
}

/** A link found in prose, less the punctuation that belongs to the sentence around it. */
export function withoutTrailingPunctuation(link) {
  return link.replace(link.includes('(') ? /[.,;:!?'’\]]+$/ : /[.,;:!?'’)\]]+$/, '');
}

/**
 * Equal for addresses that differ only in scheme, www., a last slash, tracking, or a fragment that
 * is not a #! or #/ route. Keys are stored, so a change here needs a migration that makes them anew.
 */
export function addressKey(address) {
  const [, host, path, query, route = ''] = ADDRESS_PARTS.exec(address);
  const kept = query?.split('&').filter((pair) => pair && !TRACKING_PARAMETER.test(pair));
  const place = host.toLowerCase().replace(/:(?:80|443)$/, '') + path.replace(/\/$/, '');
  return (kept?.length ? `${place}?${kept.join('&')}` : place) + route;
}

export function hostOf(address) {
  return ADDRESS_PARTS.exec(address)[1].toLowerCase().replace(/:\d+$/, '');
}

/** The scheme, host and port, or undefined unless they are plainly written. */
export const originOf = (address) => PLAIN_ORIGIN.exec(address)?.[0];

export const isFrontPage = (address) => !/[/?#]/.test(addressKey(address));

/** A public page or feed must not be able to make the phone call into its own network. */
export function mayFollowLink(link, foundAt) {
  // Most links stay on their site, which is far quicker to tell.
  const staysOnSite = (originOf(link) ?? '') === originOf(foundAt);
  return staysOnSite || !isPrivate(link) || isPrivate(foundAt);
}

function isPrivate(address) {
  return !URL.canParse(address) || PRIVATE_HOST.test(new URL(address).hostname.replace(/\.$/, ''));
}

export function isMediaAddress(address) {
  const [, host, path] = ADDRESS_PARTS.exec(address);
  return MEDIA_FILE.test(path) || MEDIA_PAGE.test(host + path);
}

export function isMediaType(contentType) {
  return /^(?:audio|video)\//i.test(contentType);
}
