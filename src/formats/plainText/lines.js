const QUOTE_MARKS = /^(?:> ?)+/;
const LIST_MARKER = /^(?:[-*+•◦▪‣·●○■]|\(?(\d{1,3})[.)])[ \t]+(?=\S)/;
const RULE = /^(?:[-=_*~#•·—─][ \t]*){3,200}$/;
const SENTENCE_END = /[.!?:…。]["'”’)\]_*]*$/;
const TAB_WIDTH = 4;

/**
 * What a line shows by itself, or null if it is blank. `text` is without its indent and marks, and
 * `width` is with them. A list item has a `marker`, and a `number` if it is numbered.
 */
export function describeLine(written) {
  const whole = written.trimEnd();
  const isQuote = whole[0] === '>';
  const indented = isQuote ? whole.replace(QUOTE_MARKS, '') : whole;
  const text = indented.trimStart();
  if (!text) return null;
  const isRule = RULE.test(text);
  const marker = isRule ? null : LIST_MARKER.exec(text);
  return {
    text: marker ? text.slice(marker[0].length) : text,
    marker: marker?.[0] ?? '',
    number: marker?.[1] ? Number(marker[1]) : null,
    width: whole.length,
    indent: (indented.length - text.length) * (indented[0] === '\t' ? TAB_WIDTH : 1),
    isQuote,
    isRule,
  };
}

export const endsSentence = (text) => SENTENCE_END.test(text.slice(-5));

export function startsInLowerCase(text) {
  const letter = '"\'“‘(_'.includes(text[0]) ? (text[1] ?? '') : text[0];
  return letter !== letter.toUpperCase();
}
