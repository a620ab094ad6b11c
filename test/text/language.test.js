import { isEnglish } from '../../src/text/language.js';
import { prose } from '../support/content.js';

const SENTENCES = {
  French: 'Le vieux bateau est revenu au port par un matin gris, et la ville est venue le voir. ',
  German: 'Die alte Fähre kam an einem grauen Morgen zurück, und die halbe Stadt war am Hafen. ',
  Dutch: 'De oude veerboot was in de haven, en het is de vraag of we hem nog zien varen. ',
  Spanish: 'El viejo barco volvió al puerto una mañana gris y medio pueblo bajó a verlo. ',
  Russian: 'Старый паром вернулся в гавань серым утром, и полгорода пришло на него посмотреть. ',
  Chinese: '旧渡轮在一个灰蒙蒙的早晨回到了港口，半个镇子的人都来看它。',
};

test.each(Object.entries(SENTENCES))('%s is not English', (_, sentence) => {
  expect(isEnglish(sentence.repeat(20))).toBe(false);
});

test('English is English, even with none of its commonest words', () => {
  const notes =
    'Heat oil in a large pan. Add chopped onions, stirring often until softened. Pour in stock, bring to a boil, cover. Serve hot on thick slices of toasted bread.';
  expect(isEnglish(prose(300))).toBe(true);
  expect(isEnglish(notes)).toBe(true);
});

test('an opening quotation does not decide, either way', () => {
  const french = [
    SENTENCES.French,
    'Pendant deux hivers, il fallait faire le tour de la baie pour aller au marché ou à l’école. ',
    'Les commerçants ont perdu leurs clients, et plusieurs familles pensaient quitter la région. ',
    'Depuis son retour, les passagers restent sur le quai longtemps après la tombée de la nuit. ',
  ].join('');
  expect(isEnglish(french.repeat(3) + prose(600))).toBe(true);
  expect(isEnglish(prose(200) + french.repeat(15))).toBe(false);
});

test('text too short to judge is played', () => {
  expect(isEnglish('Bon voyage !')).toBe(true);
});
