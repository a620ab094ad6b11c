import { AtkinsonHyperlegible_400Regular } from '@expo-google-fonts/atkinson-hyperlegible/400Regular';
import { AtkinsonHyperlegible_400Regular_Italic } from '@expo-google-fonts/atkinson-hyperlegible/400Regular_Italic';
import { AtkinsonHyperlegible_700Bold } from '@expo-google-fonts/atkinson-hyperlegible/700Bold';
import { AtkinsonHyperlegible_700Bold_Italic } from '@expo-google-fonts/atkinson-hyperlegible/700Bold_Italic';
import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { Literata_400Regular_Italic } from '@expo-google-fonts/literata/400Regular_Italic';
import { Literata_700Bold } from '@expo-google-fonts/literata/700Bold';
import { Literata_700Bold_Italic } from '@expo-google-fonts/literata/700Bold_Italic';
import OpenDyslexicBold from 'open-dyslexic/ttf/OpenDyslexic-Bold.ttf';
import OpenDyslexicBoldItalic from 'open-dyslexic/ttf/OpenDyslexic-BoldItalic.ttf';
import OpenDyslexicItalic from 'open-dyslexic/ttf/OpenDyslexic-Italic.ttf';
import OpenDyslexic from 'open-dyslexic/ttf/OpenDyslexic-Regular.ttf';

/** For each typeface, its files under the family names that `fontStyle` gives. */
export const FONT_FILES = {
  literata: {
    Literata: Literata_400Regular,
    LiterataItalic: Literata_400Regular_Italic,
    LiterataBold: Literata_700Bold,
    LiterataBoldItalic: Literata_700Bold_Italic,
  },
  system: {},
  atkinson: {
    AtkinsonHyperlegible: AtkinsonHyperlegible_400Regular,
    AtkinsonHyperlegibleItalic: AtkinsonHyperlegible_400Regular_Italic,
    AtkinsonHyperlegibleBold: AtkinsonHyperlegible_700Bold,
    AtkinsonHyperlegibleBoldItalic: AtkinsonHyperlegible_700Bold_Italic,
  },
  openDyslexic: { OpenDyslexic, OpenDyslexicItalic, OpenDyslexicBold, OpenDyslexicBoldItalic },
};
