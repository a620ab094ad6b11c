// What sites say around an article, whatever it is about.

const sourceOf = (patterns) => patterns.map(({ source }) => source).join('|');

export const anyOf = (...patterns) => new RegExp(sourceOf(patterns), 'i');

// One anchor for them all, so that a text which fails is not tried again at every letter.
const startingWith = (...patterns) => new RegExp(`^(?:${sourceOf(patterns)})`, 'i');

/** Longer blocks are the writer's own, whatever words they use. */
export const LONGEST_BOILERPLATE = 300;

/** The whole text of an advert's label, a button or a widget's heading. */
const LABEL = startingWith(
  /[-–—([ ]*(?:ads?|advert(?:isement|ising)?s?|sponsored(?: \w+)?|loading\.*|(?:\d+ |no )?(?:comments?|shares))[-–—)\]:… ]*$/,
  /(?:share|tweet|print|e-?mail|pin it|copy(?: link)?|subscribe(?: now)?|(?:share|like) (?:this|on|via)(?: \w+){0,3}):?$/,
  /(?:related(?: (?!work)\w+)?|read (?:more|next)|you (?:may|might) also (?:like|enjoy)|leave a (?:comment|reply))\W*$/,
  /(?:advertisement\W+)?(?:(?:story|article|content) continues|continue reading below|scroll to continue).{0,30}$/,
  /(?:table of contents?|on this page|back to top|reading time|(?:show|see) (?:more|less))\W*$/,
  /(?:.{0,60}[|·•–—] ?)?\d+[ -]min(?:ute)?s? read\W*$/,
  /(?:.{0,50}\? )?(?:view|read|open) (?:(?:it|this)(?: e-?mail| newsletter| post| message| issue)? |e-?mail )?(?:in (?:your |a |the )?(?:web )?(?:browser|app)|online|on the web)\W*(?:\|.{0,40})?$/,
  /(?:was this \w+ forwarded to you|forwarded this \w+)\?/,
);

const LONGEST_LABEL = 160;
const FEED_SIGNATURE = /^the (?:post|article) .+ (?:appeared first|first appeared) on /i;
// What a site's own template or script should have replaced.
const PLACEHOLDER = /^(?:\[[A-Z]+(?:_[A-Z\d]+)+\]|\{\{[^{}]*\}\}|\$undefined|\[object Object\])$/;

export const isLabel = (text) =>
  (text.length <= LONGEST_LABEL && (LABEL.test(text) || PLACEHOLDER.test(text))) ||
  FEED_SIGNATURE.test(text);

/** What comes before a link to another page: "Read more: …". */
export const POINTER =
  /^\W*(?:(?:related|read|see|also|more|watch|recommended|must.read|don.t miss|up next|next|previous(?:ly)?|tags?|tagged|filed under)\b[\w ]{0,20}(?:[:|»>]| [-–—] )|click here|sign up|subscribe)/i;

const CREDIT =
  /^\W*(?:(?:(?:cover|featured?|header|lead|top) )?(?:photo(?:graph)?|image|picture|illustration)s?(?: credits?| source)?(?::| by | via | courtesy)|credits?:).{0,100}$/i;
const AGENCY =
  /(?:\/ ?(?:reuters|afp|ap)|(?:[/(|©] ?|via )(?:getty(?: images)?|shutterstock|unsplash))\)?$/i;

export const isCredit = (text) =>
  (text.length <= LONGEST_LABEL && CREDIT.test(text)) ||
  (!text.endsWith('.') && AGENCY.test(text.slice(-20)));

export const BYLINE = startingWith(
  /(?:(?:written|posted|words) )?by\b.{0,80}[^.!?:”"]$/,
  /(?:last |first )?(?:updated|published|posted)\b.{0,30}\d.{0,30}$/,
);

/** Appeals and small print. They count only at either end of an article. */
export const SIGN_OFF = anyOf(
  /(?:^|[.!?] |can |and )follow\b.{0,60}(?:\bon (?:twitter|facebook|instagram|x|bluesky|threads|mastodon|linkedin)\b|@\w)/,
  /(?:^|[.!?:] |please )(?:subscribe|sign up|share (?:it|this)|click here|like us|join us on|(?:become|consider becoming) a (?:\w+ ){0,3}(?:member|subscriber|patron))\b/,
  /\b(?:to|for|get|join) our (?:\w+ ){0,3}newsletters?\b|\baffiliate (?:links?|commission)\b|\bmay earn an? (?:\w+ )?commission\b/,
  /\ball rights reserved\b|^(?:©|copyright (?:©|\d)|tags: )/,
  /\b(?:can be reached|(?:reach|contact|e-?mail|write to) .{0,40}) at [\w.]+@/,
);

export const MAIL_FOOTER = anyOf(
  /(?:^|[.?|·•\n-] ?|\bor |you can |here to |^to )unsubscribe\b/,
  /^you(?: are|.re)? receiv\w+ this\b|^(?:update|manage) (?:your )?(?:e-?mail )?preferences/,
);

/** Every MAIL_FOOTER has one of these, which are far quicker to rule out. */
export const MAIL_WORD = /unsubscribe|receiv|preferences/i;

/** Counts only beside a MAIL_FOOTER. */
export const STREET_ADDRESS = anyOf(
  /^(?:[^.!?]|\b(?:inc|ltd|co)\.){0,80}\b(?:\d+[a-z]?,? (?:[\w.'’]+ ){1,4}(?:st(?:reet)?|ave(?:nue)?|r(?:oa)?d|lane|ln|b(?:oulevard|lvd)|dr(?:ive)?|way|place|square|row|court|quay)(?:\.?,|\n|$| (?:[NSEW]{1,2}|suite|pmb)\b| [#·|•])|p\.? ?o\.? box \d|[A-Z]{2},? \d{5}\b)/,
  /^(?:©|copyright\b|our mailing address|(?:this e-?mail was )?sent to \S+@)/,
);

/** Headings that come after the article is over. */
export const CLOSING_SECTION =
  /^(?:(?:\d+ |top (?:rated )?|reader )?comments|\d+ (?:responses|replies|thoughts)\b.*|leave a reply|about the authors?|external links|(?:related|more|recent|latest|similar|recommended) (?:articles|posts|stories)\b.*|you (?:may|might) (?:also )?(?:like|enjoy|be interested).*):?$/i;

/** Headings that keep company with those, but may also interrupt an article. */
export const APPENDIX = /^(?:see also|further reading|notes)$/i;

export const REFERENCES =
  /^(?:\d+\.? )?(?:(?:notes and |selected )?references|(?:select(?:ed)? )?bibliography|(?:works|literature) cited|citations|(?:article )?sources|(?:foot|end)notes):?$/i;
