import { hostOf } from '../text/addresses.js';
import { fingerprint } from '../text/fingerprint.js';

// A picture's source is `{ owner, src, foundAt, fileName }`. It is kept for as long as its owner is.

export function pictureOf({ id, url, fileName }, src) {
  return src ? { owner: id, src, foundAt: url, fileName } : null;
}

/** The icon of the site at `url`. `icons` maps hosts to the addresses of their icons. */
export function iconOf(url, icons) {
  const host = url && hostOf(url);
  return host && Object.hasOwn(icons, host)
    ? { owner: host, src: icons[host], foundAt: url }
    : null;
}

export const keyOfPicture = ({ owner, src }) => fingerprint(`${owner} ${src}`);

// Sites offer one picture in many sizes, under names that differ only at the end.
function stemOf(src) {
  const name = src
    .split('?')[0]
    .split(/\/|%2F/i)
    .at(-1);
  return name.split(/[-_]\d+x\d+|-scaled|[@.]/)[0];
}

const OPENING_BLOCKS = 3;

/** The lead picture to show under the title, unless the text has it or opens with one of its own. */
export function leadPictureOf({ image, blocks }) {
  const isShown = ({ src }, index) =>
    src && (index < OPENING_BLOCKS || stemOf(src) === stemOf(image));
  return image && !blocks.some(isShown) ? image : null;
}
