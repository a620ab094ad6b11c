/** The reader's choices of type. A typeface with a `family` is bundled, in four styles. */
export const TYPEFACES = {
  literata: { family: 'Literata' },
  system: {},
  atkinson: { family: 'AtkinsonHyperlegible' },
  openDyslexic: { family: 'OpenDyslexic' },
};

export const LINE_SPACINGS = { tight: 1.35, normal: 1.6, wide: 1.9 };

export function fontStyle(typeface, { isBold, isItalic } = {}) {
  const { family } = TYPEFACES[typeface];
  if (!family)
    return { fontWeight: isBold ? '700' : '400', fontStyle: isItalic ? 'italic' : 'normal' };
  return { fontFamily: `${family}${isBold ? 'Bold' : ''}${isItalic ? 'Italic' : ''}` };
}

/** The style of reading text, at `scale` times the listener's size. */
export function readingText({ typeface, textSize, lineSpacing }, scale = 1) {
  const fontSize = Math.round(textSize * scale);
  return {
    ...fontStyle(typeface),
    fontSize,
    lineHeight: Math.round(fontSize * LINE_SPACINGS[lineSpacing]),
  };
}
