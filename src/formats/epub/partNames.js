import { plainWords, wordSet } from '../../text/words.js';

/** What a part of a book is, as far as listening goes. */
export const Part = {
  BODY: 'body',
  // Not spoken when it comes before the body: the cover, title page, dedication and the like.
  OPENING: 'opening',
  // Not spoken at either end of the book: copyright, contents, advertisements.
  NOTICE: 'notice',
  // Not spoken when it comes after the body: notes, sources, index.
  REFERENCE: 'reference',
  // The author's thanks and biography, which are spoken only after the body.
  CREDITS: 'credits',
};

// The words that EPUB has for a part. Publishers name their files with much the same ones.
const TYPES = Object.entries({
  [Part.OPENING]:
    'cover coverpage title titlepage halftitle halftitlepage frontispiece dedication epigraph',
  [Part.NOTICE]: `copyright copyrightpage uncopyright imprint colophon license licence toc contents
    loi lot seriespage alsoby adcard praise newsletter othercredits`,
  [Part.REFERENCE]: 'index notes endnotes footnotes rearnotes bibliography',
  [Part.CREDITS]: 'acknowledgments acknowledgements abouttheauthor',
  [Part.BODY]:
    'chapter part volume division prologue preface foreword introduction epilogue afterword',
}).map(([part, words]) => [part, wordSet(words)]);

const TITLES = Object.entries({
  [Part.OPENING]:
    /^(?:(?:front )?cover(?: page| image)?|(?:half ?)?title(?: ?page)?|frontispiece|dedication|epigraph|front ?matter|about th(?:e|is) e?book)$/,
  [Part.NOTICE]:
    /^(?:(?:un)?copyright(?: page| notice| information)?|imprint|colophon|licen[cs]e|legal notices?|(?:table of |brief )?contents|(?:list of )?illustrations|list of (?:figures|tables|maps|plates)|about the publisher|(?:also|(?:other |more )?(?:books|titles)) (?:by|from|available)\b.*|(?:advance )?praise for .*|(?:original )?transcriber s notes?|back ads?)$/,
  [Part.REFERENCE]:
    /^(?:(?:general )?index(?: of .*)?|(?:end|foot)?notes|(?:select |selected )?bibliography|references|works cited)$/,
  [Part.CREDITS]: /^(?:acknowledge?ments?|about the (?:authors?|translator|illustrator))$/,
  [Part.BODY]:
    /^(?:(?:chapter|part|book|section|canto|act|letter|stave) (?:\d+|[ivxlc]+|one|the first|first)|prologue|preface|foreword|introduction|epilogue|afterword)\b|^(?:1|i|one)$/,
});

const findPart = (table, fits) => table.find(([, sign]) => fits(sign))?.[0];

/** The part that a list of EPUB's types names, if any. */
export function partOfTypes(types) {
  const words = types.toLowerCase().replaceAll('-', '').split(' ');
  return findPart(TYPES, (known) => words.some((word) => known.has(word)));
}

export function partOfTitle(title) {
  const words = plainWords(title).join(' ');
  return findPart(TITLES, (pattern) => pattern.test(words));
}

/** Converters call any file "index" or "part", so a name can only tell of an opening or a notice. */
export function partOfFileName(path) {
  const name = path.slice(path.lastIndexOf('/') + 1, path.lastIndexOf('.'));
  const part = partOfTypes(name.replace(/[^a-z]/gi, ''));
  return part === Part.OPENING || part === Part.NOTICE ? part : undefined;
}
