// What sites say around an article, whatever it is about.

export const anyOf = (...patterns) =>
  new RegExp(patterns.map(({ source }) => source).join('|'), 'i');

/** Longer blocks are the writer's own, whatever words they use. */
export const LONGEST_BOILERPLATE = 300;

/** The whole text of an advert's label, a button or a widget's heading. */
const LABEL = anyOf(
  /^[-–—([ ]*(?:ads?|advert(?:isement|ising)?s?|sponsored(?: \w+)?|loading\.*|(?:\d+ |no )?(?:comments?|shares))[-–—)\]:… ]*$/,
  /^(?:share|tweet|print|e-?mail|pin it|subscribe(?: now)?|(?:share|like) (?:this|on|via)(?: \w+){0,3}):?$/,
  /^(?:related(?: (?!work)\w+)?|read (?:more|next)|you (?:may|might) also (?:like|enjoy)|leave a (?:comment|reply))\W*$/,
  /^(?:advertisement\W+)?(?:(?:story|article|content) continues|continue reading below|scroll to continue).{0,30}$/,
  /^the (?:post|article) .+ (?:appeared first|first appeared) on /,
);

/** What comes before a link to another page: "Read more: …". */
export const POINTER =
  /^\W*(?:(?:related|read|see|also|more|watch|recommended|must.read|don.t miss|up next|next|previous(?:ly)?|tags?|tagged|filed under)\b[\w ]{0,20}(?:[:|»>]| [-–—] )|click here|sign up|subscribe)/i;

const CREDIT =
  /^\W*(?:(?:(?:cover|featured?|header|lead|top) )?(?:photo(?:graph)?|image|picture|illustration)s?(?: credits?| source)?(?::| by | via | courtesy)|credits?:).{0,100}$/i;
const AGENCY =
  /(?:\/ ?(?:reuters|afp|ap)|(?:[/(|©] ?|via )(?:getty(?: images)?|shutterstock|unsplash))\)?$/i;

export const isLabel = (text) => LABEL.test(text);
export const isCredit = (text) => CREDIT.test(text) || AGENCY.test(text.slice(-20));

export const BYLINE = anyOf(
  /^(?:(?:written|posted|words) )?by\b.{0,80}[^.!?:”"]$/,
  /^(?:last |first )?(?:updated|published|posted)\b.{0,30}\d.{0,30}$/,
);

/** Appeals and small print. They count only at either end of an article. */
export const SIGN_OFF = anyOf(
  /(?:^|[.!?] |can |and )follow\b.{0,60}(?:\bon (?:twitter|facebook|instagram|x|bluesky|threads|mastodon|linkedin)\b|@\w)/,
  /(?:^|[.!?:] |please )(?:subscribe|sign up|share (?:it|this)|click here|like us|join us on|(?:become|consider becoming) a (?:\w+ ){0,3}(?:member|subscriber|patron))\b/,
  /\b(?:to|for|get|join) our (?:\w+ ){0,3}newsletters?\b|\baffiliate (?:links?|commission)\b|\bmay earn an? (?:\w+ )?commission\b/,
  /\ball rights reserved\b|^(?:©|copyright (?:©|\d))/,
  /\b(?:can be reached|(?:reach|contact|e-?mail|write to) .{0,40}) at [\w.]+@/,
);

/** Headings that come after the article is over. */
export const CLOSING_SECTION =
  /^(?:(?:\d+ |top (?:rated )?|reader )?comments|\d+ (?:responses|replies|thoughts)\b.*|leave a reply|about the authors?|references|external links):?$/i;

/** Headings that keep company with those, but may also interrupt an article. */
export const APPENDIX = /^(?:see also|further reading|bibliography|sources|(?:foot)?notes)$/i;

export const SENTENCE_END = /[.!?…:。]["'”’)\]]{0,3}$/;
