import { wordSet } from '../../text/words.js';
import { NO_ATTRIBUTES } from '../markup/readTag.js';
import { CONTROLS, HEADINGS } from '../markup/tags.js';
import { roleByShape } from './shapes.js';

const STRONGEST_FIRST = ['hidden', 'body', 'apart', 'clutter', 'note', 'caption'];

const withRole = (role, names) => [...wordSet(names)].map((name) => [name, role]);

const TAG_ROLES = new Map([
  ...[...CONTROLS].map((name) => [name, 'hidden']),
  ...withRole('apart', 'dialog footer nav'),
  ...withRole('clutter', 'aside form header label menu'),
  ...withRole('caption', 'caption figcaption'),
]);
const ARIA_ROLES = new Map([
  ...withRole('hidden', 'tooltip doc-noteref doc-backlink doc-pagebreak'),
  ...withRole('apart', 'alertdialog contentinfo dialog navigation'),
  ...withRole('clutter', 'alert banner complementary menu search toolbar doc-toc'),
  ...withRole('note', 'doc-footnote doc-endnote doc-endnotes'),
]);

// These are matched against a class or id in lower case, with hyphens between its words.
const HIDDEN_NAME =
  /^(?:sr-only|visually-?hidden|screen-?reader(?:-text|-only)?|element-invisible|line-?(?:nos?|number))$|editsection$|(?:tooltip|popover|rollover).{0,20}(?:text|content|block|card)$/;
const APART_NAME = /comment(?!ar|at|ed)|cookie|consent|gdpr|footer/;
const CLUTTER_NAME = new RegExp(
  [
    'advert|sponsor|promo(?!ted)|newsletter|sign-?up|subscribe(?!r)|subscription|share(?!d(?:-|$))|sharing',
    'social(?!.*embed)|related|recommend|recirc|popular|trending|sidebar|breadcrumb|pagination|masthead',
    'slideshow|carousel|pull-?quote|byline|timestamp|copyright|disclaimer',
    'disclosure|(?:audio|video)-?player|hatnote|table-of-contents|call-to-action|infobox|no-?print',
    '(?:^|-)(?:ads?|banner|cta|donate|login|likes|modal|popup|nav(?:bar|igation)?|menu|toolbar|toc' +
      '|aside|rail|authors?|bio|meta(?:data)?(?!-field)|date|tags|button|btn)(?:-|$)',
    '^(?:hidden|hide|d-none)$',
  ].join('|'),
);
const NOTE_NAME = /(?:foot|end|side|margin)-?note|(?:^|-)references(?:-|$)/;
const CAPTION_NAME = /caption|credit(?!-card)|gallery/;
// Inside a sentence, these hold what pops up over one of its words.
const POP_UP_NAME = /definition(?:\s|$)/;
const BODY_NAME = /(?:article|entry|post|story|blog)-?(?:body|content|text)$|^prose$/;
// These describe a post or its styling, not a part of the page: "tag-social", "md:pt-[--nav]".
const DESCRIPTIVE_NAME =
  /^(?:tag|category)-|(?:^|-)(?:has|with|without|no(?!-print))-|-(?:en|dis)abled|[:[(]/;

const HIDDEN_STYLE = /display\s*:\s*none|visibility\s*:\s*hidden/i;
const SHARE_LINK = /\/(?:sharer?|shareArticle|submit)(?:\.php)?\/?\?|\/intent\/|\/pin\/create/;

/** The `roles` of readOutline, for a page or a feed entry. boxes.js says what each role means. */
export const createPageRoles = () => ({ ofTag: createRoleFinder(), ofBox: roleByShape });

/** The same for a book or a document, where names say nothing and there is no clutter. */
export const DOCUMENT_ROLES = { ofTag: roleInDocument, ofBox: ({ role }) => role };

// A page repeats its classes many times, so each is judged once.
function createRoleFinder() {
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

  return ({ name, attributes, kind }) => {
    if (attributes === NO_ATTRIBUTES) return TAG_ROLES.get(name) ?? '';
    // Pages hide themselves until their scripts have run, and describe their layout up here.
    if (name === 'body' || name === 'html') return '';
    if (isHidden(attributes)) return 'hidden';
    const { id, class: classes, href } = attributes;
    const stated = ARIA_ROLES.get(attributes.role) ?? TAG_ROLES.get(name);
    if (stated) return stated;
    if (attributes.itemprop === 'articleBody') return 'body';
    if (href?.includes('?') && SHARE_LINK.test(href)) return 'clutter';
    if (!kind.isBlock && classes?.includes('definition') && POP_UP_NAME.test(classes))
      return 'note';
    const role =
      (classes && roleOfNames(classes)) || (id && !isAnchor(name, id) && roleOfNames(id));
    return role || (attributes['aria-hidden'] === 'true' ? 'clutter' : '');
  };
}

function roleInDocument({ name, attributes }) {
  if (attributes['epub:type'] || attributes.role) {
    const meaning = `${attributes['epub:type']} ${attributes.role}`;
    if (/\b(?:noteref|backlink|pagebreak)\b/.test(meaning)) return 'hidden';
    if (/\b(?:foot|end|rear)notes?\b/.test(meaning)) return 'note';
  }
  const role = isHidden(attributes) ? 'hidden' : TAG_ROLES.get(name);
  return role === 'hidden' || role === 'caption' ? role : '';
}

const strongest = (roles) => STRONGEST_FIRST.find((role) => roles.includes(role)) ?? '';

// The id of one of these is made from a heading's words, such as "social-life".
function isAnchor(name, id) {
  if (name === 'section') return id.includes('-') && !id.includes('comments');
  return id.split('-').length > 4 || HEADINGS.has(name) || name === 'span' || name === 'a';
}

function roleOfName(written) {
  const name = /[A-Z_]|--/.test(written)
    ? written.replace(/([a-z])(?=[A-Z])|[-_]{2,}|_/g, '$1-').toLowerCase()
    : written;
  if (HIDDEN_NAME.test(name)) return 'hidden';
  if (DESCRIPTIVE_NAME.test(name)) return '';
  if (APART_NAME.test(name)) return 'apart';
  if (CLUTTER_NAME.test(name)) return 'clutter';
  if (NOTE_NAME.test(name)) return 'note';
  if (CAPTION_NAME.test(name)) return 'caption';
  return BODY_NAME.test(name) ? 'body' : '';
}

function isHidden({ hidden, style, id }) {
  // React streams a page's content as <div hidden id="S:1">, for a script to reveal.
  if (hidden !== undefined) return hidden !== 'until-found' && !id?.startsWith('S:');
  return style !== undefined && HIDDEN_STYLE.test(style);
}
