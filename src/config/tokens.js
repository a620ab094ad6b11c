export const palettes = {
  light: {
    ground: '#F0F0F0',
    card: '#FFFFFF',
    divider: '#E7E7E7',
    text: '#333333',
    secondary: '#666666',
    faint: '#666666',
    accent: '#7A5C45',
    onAccent: '#FFFFFF',
    danger: '#A13D2D',
    tint: '#EFEBE9',
    tile: '#7A5C451F',
    outline: '#D9D0C9',
    sheet: '#F0F0F0',
    scrim: 'rgba(0, 0, 0, 0.5)',
    shadow: '0 2px 4px rgba(0, 0, 0, 0.1)',
    spoken: '#1C1C1E',
    dimmed: '#707070',
    kept: '#F9EDC7',
    found: '#D6E6F2',
  },
  dark: {
    ground: '#000000',
    card: '#1C1C1E',
    divider: '#38383A',
    text: '#FFFFFF',
    secondary: '#DACCBD',
    faint: '#B6BCBE',
    accent: '#CDADA0',
    onAccent: '#1C1C1E',
    danger: '#D6AD9D',
    tint: '#312D2E',
    tile: '#CDADA01F',
    outline: '#4D4644',
    sheet: '#101012',
    scrim: 'rgba(0, 0, 0, 0.5)',
    shadow: '0 2px 4px rgba(0, 0, 0, 0.3)',
    spoken: '#FFFFFF',
    dimmed: '#9A9A9E',
    kept: '#4A3F1F',
    found: '#27445C',
  },
};

// The reader's sepia page.
palettes.sepia = {
  ...palettes.light,
  card: '#F7EFDF',
  divider: '#E6DAC2',
  text: '#40352A',
  secondary: '#685A48',
  faint: '#685A48',
  accent: '#74553E',
  tint: '#EEE3CD',
  outline: '#D8C8AA',
  spoken: '#2A2119',
  dimmed: '#766753',
  kept: '#EFDC9F',
};

// White letters can be read on each.
export const MONOGRAM_COLOURS = [
  '#7A5C45',
  '#4F6D5A',
  '#4A6785',
  '#8A4F55',
  '#6A5A8A',
  '#7D6420',
  '#356F75',
  '#92502E',
];

export const space = { tiny: 4, small: 8, medium: 12, gutter: 16, large: 24, margin: 32 };

export const radius = { input: 8, card: 12, dialog: 16, sheet: 20, round: 999 };

export const typeScale = {
  display: { fontSize: 28, lineHeight: 36, fontWeight: '700' },
  header: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  section: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  title: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 20 },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16 },
};

export const READING_FONT = 'Literata';
export const READING_SIZE = { min: 14, max: 30, step: 2 };

// Text that spans a tablet is hard to read.
export const contentColumn = {
  width: '100%',
  maxWidth: 680,
  alignSelf: 'center',
  paddingHorizontal: space.gutter,
};
export const TOUCH_TARGET = 44;
