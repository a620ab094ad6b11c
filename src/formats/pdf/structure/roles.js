/** What a paragraph is, if not ordinary text. Each role gives the type of block that shows it. */
export const Role = {
  TITLE: { type: 'heading', isSpoken: true },
  HEADING: { type: 'heading', isSpoken: true },
  AUTHORS: { type: 'paragraph', isSpoken: true },
  // A footnote, an affiliation or a publisher's notice.
  NOTE: { type: 'note', isSpoken: false },
  CAPTION: { type: 'note', isSpoken: false },
  // With a `separator`, neighbours in the same role are shown as one block.
  FIGURE_LABEL: { type: 'note', isSpoken: false, separator: ' ' },
  TABLE_ROW: { type: 'table', isSpoken: false, separator: '\n' },
  FORMULA: { type: 'note', isSpoken: false, separator: ' ' },
  CODE: { type: 'code', isSpoken: false, separator: '\n' },
  REFERENCE: { type: 'paragraph', isSpoken: false },
  // The heading of references, or of a table of contents.
  SILENT_HEADING: { type: 'heading', isSpoken: false },
};

export const isHeading = ({ role }) => role === Role.HEADING || role === Role.SILENT_HEADING;

export const isAside = ({ role }) => role !== null && !role.isSpoken && role.type !== 'heading';
