import { wordSet } from '../../text/words.js';
import { HEADINGS, UNSPOKEN } from './tags.js';

// An element's role says what the page uses it for:
//   unspoken  hidden, or not text at all
//   apart     never holds the article: comments, menus, dialogs, footers
//   clutter   left out of an article, though a wrapper with such a name may hold all of it
//   data      code or a table of figures (see shapes.js)
//   body      named as the article's text
const STRONGEST_FIRST = ['unspoken', 'body', 'apart', 'clutter'];

const withRole = (role, names) => [...wordSet(names)].map((name) => [name, role]);

const TAG_ROLES = new Map([
  ...[...UNSPOKEN].map((name) => [name, 'unspoken']),
  ...withRole('apart', 'dialog footer nav'),
  ...withRole('clutter', 'aside figure form header label menu'),
]);
const ARIA_ROLES = new Map([
  ...withRole('unspoken', 'tooltip doc-noteref doc-backlink'),
  ...withRole('apart', 'alertdialog contentinfo dialog navigation'),
  ...withRole('clutter', 'alert banner complementary menu search toolbar doc-endnotes doc-toc'),
]);

// These are matched against a class or id in lower case, with hyphens between its words.
const HIDDEN_NAME =
  /^(?:sr-only|visually-?hidden|screen-?reader(?:-text|-only)?|element-invisible|sidenote|marginnote)$|editsection$|(?:tooltip|popover|rollover).{0,20}(?:text|content|block|card)$/;
const APART_NAME = /comment(?!ar|at|ed)|cookie|consent|gdpr|footer/;
const CLUTTER_NAME = new RegExp(
  [
    'advert|sponsor|promo|newsletter|sign-?up|subscribe(?!r)|subscription|share(?!d(?:-|$))|sharing',
    'social|related|recommend|recirc|popular|trending|sidebar|breadcrumb|pagination|masthead',
    'caption|credit|gallery|slideshow|carousel|pull-?quote|byline|timestamp|copyright|disclaimer',
    'disclosure|footnotes|hatnote|infobox|no-?print',
    '(?:^|-)(?:ads?|banner|cta|donate|login|likes|modal|popup|nav(?:bar|igation)?|menu|toolbar|toc' +
      '|aside|rail|authors?|bio|meta(?:data)?|date|tags|footnote|references|button|btn)(?:-|$)',
    '^(?:hidden|hide|d-none)$',
  ].join('|'),
);
const BODY_NAME = /(?:article|entry|post|story|blog)-?(?:body|content|text)$|^prose$/;
// These describe a post or its styling, not a part of the page: "tag-social", "md:pt-[--nav]".
const DESCRIPTIVE_NAME = /^(?:tag|category)-|(?:^|-)(?:has|with|without|no(?!-print))-|[:[(]/;

const HIDDEN_STYLE = /display\s*:\s*none|visibility\s*:\s*hidden/i;
const SHARE_LINK = /\/(?:sharer?|shareArticle|submit)(?:\.php)?\/?\?|\/intent\/|\/pin\/create/;

/** Makes a function that gives an element's role, or ''. A page repeats its classes many times. */
export function createRoleFinder() {
  const known = new Map();

  function roleOfNames(names) {
    let role = known.get(names);
    if (role === undefined) {
      const list = names.split(/\s+/);
      role = list.length === 1 ? roleOfName(names) : strongest(list.map(roleOfNames));
      known.set(names, role);
    }
    return role;
  }

  return (name, attributes) => {
    // Pages hide themselves until their scripts have run, and describe their layout up here.
    if (name === 'body' || name === 'html') return '';
    if (isHidden(attributes)) return 'unspoken';
    const { id, class: classes, href } = attributes;
    const stated = TAG_ROLES.get(name) ?? ARIA_ROLES.get(attributes.role);
    if (stated) return stated;
    if (attributes.itemprop === 'articleBody') return 'body';
    if (href?.includes('?') && SHARE_LINK.test(href)) return 'clutter';
    const role =
      (classes && roleOfNames(classes)) || (id && !isAnchor(name, id) && roleOfNames(id));
    return role || (attributes['aria-hidden'] === 'true' ? 'clutter' : '');
  };
}

export const isLeftOut = ({ role }) => role !== '' && role !== 'body';

const strongest = (roles) => STRONGEST_FIRST.find((role) => roles.includes(role)) ?? '';

// The id of one of these is made from a heading's words, such as "social-life".
function isAnchor(name, id) {
  if (name === 'section') return id.includes('-') && !id.includes('comments');
  return HEADINGS.has(name) || name === 'span' || name === 'a';
}

function roleOfName(written) {
  const name = /[A-Z_]|--/.test(written)
    ? written.replace(/([a-z])(?=[A-Z])|[-_]{2,}|_/g, '$1-').toLowerCase()
    : written;
  if (HIDDEN_NAME.test(name)) return 'unspoken';
  if (DESCRIPTIVE_NAME.test(name)) return '';
  if (APART_NAME.test(name)) return 'apart';
  if (CLUTTER_NAME.test(name)) return 'clutter';
  return BODY_NAME.test(name) ? 'body' : '';
}

function isHidden({ hidden, style, id }) {
  // React streams a page's content as <div hidden id="S:1">, for a script to reveal.
  if (hidden !== undefined) return hidden !== 'until-found' && !id?.startsWith('S:');
  return style !== undefined && HIDDEN_STYLE.test(style);
}
