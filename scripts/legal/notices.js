import { readdirSync, readFileSync } from 'node:fs';
import { listShippedPackages } from './shippedPackages.js';

const TERMS_START = /Permission is hereby granted|Permission to use|Redistribution and use/;
const OFL_START = 'This Font Software is licensed';

const read = (path) => readFileSync(path, 'utf8');
const paragraphsOf = (text) =>
  text
    .replace(/^[-=]{3,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/^#+ /, '').replace(/\s+/g, ' ').trim())
    .filter(Boolean);

const MIT_TERMS = splitLicence(read('node_modules/react/LICENSE')).terms;

/** One section for each distinct licence, which names its holders and then gives its terms once. */
export function collectNotices() {
  const fonts = fontNotices();
  const libraries = listShippedPackages()
    .filter(({ name }) => name !== 'open-dyslexic')
    .map(libraryNotice);
  const byWording = ({ terms }) => terms.toLowerCase().replace(/[^a-z]/g, '');
  return groupBy([...fonts, ...libraries], byWording).map((notices) => ({
    heading: notices[0].license,
    paragraphs: [
      ...groupBy(notices, ({ holder }) => holder).map(credit),
      ...paragraphsOf(notices[0].terms),
    ],
  }));
}

function fontNotices() {
  const openFont = (name, folder) => ({
    name,
    license: 'SIL Open Font License',
    ...splitLicence(read(`node_modules/@expo-google-fonts/${folder}/LICENSE_FONT`), OFL_START),
  });
  const [bitstream] = /Copyright \(c\) 2003.*gnome dot org\./s.exec(
    read('node_modules/open-dyslexic/README.md'),
  );
  const vera = splitLicence(bitstream);
  return [
    openFont('Literata', 'literata'),
    openFont('Atkinson Hyperlegible', 'atkinson-hyperlegible'),
    {
      name: 'OpenDyslexic',
      license: 'Bitstream Vera',
      terms: vera.terms,
      // The second sentence is in the font file, and not in its package's README.
      holder: `${vera.holder} Changes and additional glyphs by Abelardo Gonzalez are licensed under a Creative Commons Attribution 3.0 Unported License (https://creativecommons.org/licenses/by/3.0/).`,
    },
    {
      name: 'Ionicons',
      license: 'MIT',
      terms: MIT_TERMS,
      holder: 'Copyright (c) 2015-present Ionic (http://ionic.io/)',
    },
  ];
}

function libraryNotice({ name, folder, license }) {
  const file = readdirSync(folder).find((entry) => /^licen[sc]e/i.test(entry));
  if (file) return { name, license, ...splitLicence(read(`${folder}/${file}`)) };
  if (license !== 'MIT') throw new Error(`${name} has no licence file, and is not MIT.`);
  const { author } = JSON.parse(read(`${folder}/package.json`));
  const holder = `Copyright ${author?.name ?? author ?? 'their authors'}`;
  return { name, license, holder, terms: MIT_TERMS };
}

function splitLicence(text, termsStart = TERMS_START) {
  const start = Math.max(0, text.search(termsStart));
  const holder = /Copyright.*/s.exec(text.slice(0, start))?.[0] ?? '';
  return { holder: paragraphsOf(holder).join(' '), terms: text.slice(start) };
}

function credit(notices) {
  const names = new Set(notices.map(({ name }) => name));
  return `${[...names].join(', ')}\n${notices[0].holder}`.trim();
}

function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) groups.set(keyOf(item), [...(groups.get(keyOf(item)) ?? []), item]);
  return [...groups.values()];
}
