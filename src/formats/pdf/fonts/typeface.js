const BOLD_NAME = /bold|black|heavy|demi|-medi(?!um)|(?:cm|sf|ec)(?:ss)?bx|cmb\d/i;
const BOLD_SUFFIX = /(?:[-.]|[a-z][TO])(?:B|Bd)(?:I|It)?(?:\+\w+)?$/;
const BOLD_WEIGHT = 600;
const MATH_NAME = /math|^(?:cm|r?[pt]x|ntx|r?mt)b?(?:mi|sy|ex)|^ms[ab]m|^eu[fs]m|^rsfs|^symbol/i;
const FIXED_WIDTH_NAME =
  /courier|mono(?!type)|nimbusmon|consol|menlo|typewriter|^(?:cm|sf|ec|tx)tt/i;
// A file may hold many parts of one font, each with its own mark on the name.
const PART_MARKS = /^[A-Z]{6}\+|~\w+$|-Identity-H$/g;

/** How a font looks: `{ name, isBold, isMath, isFixedWidth }`. */
export function describeTypeface(font, descriptor) {
  const stated = font.string('BaseFont') || descriptor.string('FontName');
  // TeX's bitmap fonts have no names, and are told apart by the bounds of their glyphs.
  const name =
    stated.replace(PART_MARKS, '') || font.list('FontBBox').filter(Number.isFinite).join();
  const isNamedBold = BOLD_NAME.test(name) || BOLD_SUFFIX.test(name);
  return {
    name,
    isBold: isNamedBold || descriptor.number('FontWeight') >= BOLD_WEIGHT,
    isMath: MATH_NAME.test(name),
    isFixedWidth: FIXED_WIDTH_NAME.test(name),
  };
}
