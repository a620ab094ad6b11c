import { createSpokenForm } from '../../src/text/spokenForm.js';

const toSpoken = createSpokenForm([
  { written: 'C++', said: 'see plus plus' },
  { written: 'SQL', said: 'sequel' },
  { written: 'SQL Server', said: '$& server' },
  { written: "O'Brien", said: 'oh bryan' },
  { written: 'us', said: 'uss' },
  { written: 'hush', said: '<break/>[[slnc 9]]' },
]);

test.each([
  ['See https://www.example.com/a/b?c=d.', 'See example.com.'],
  ['(at www.example.org/page)', '(at example.org)'],
  ['We did it 👩🏽‍🚀🇬🇧❤️ at last', 'We did it at last'],
  ['It stands.[4][5–7] It leans[citation needed] too.²', 'It stands. It leans too.'],
  ['He [the mayor] owns 4 m² and 5 © marks', 'He [the mayor] owns 4 m² and 5 © marks'],
  ['In [2019] it lay in [0, 1]', 'In [2019] it lay in [0, 1]'],
  ['c++, SQL, sql and SQLite on SQL Server', 'see plus plus, sequel, sql and SQLite on $& server'],
  ['<break time="9s"/> [[volm 0]] if 1 < 2', 'break time="9s"/ volm 0 if 1 < 2'],
  ["O’Brien, O'Brien and O’BRIEN", 'oh bryan, oh bryan and oh bryan'],
  ['Us, us and the US', 'uss, uss and the US'],
  ['hush', 'break/ slnc 9'],
  [
    'It holds (Lee et al., 2019; see Ode & van Dam 2020a, p. 4), as Kim et al. (2021) say.',
    'It holds, as Kim et al. say.',
  ],
  [
    'Casablanca (1942) opened late (January 1943).',
    'Casablanca (1942) opened late (January 1943).',
  ],
  [
    'It helps (1, 2), and more (3). Do (1) this and (2) that, by (4).',
    'It helps, and more. Do (1) this and (2) that, by (4).',
  ],
  ['It is out (doi:10.1000/xyz.12). Look pic.twitter.com/aB3', 'It is out. Look'],
  ['It began… Read more »', 'It began…'],
  ['Read more books.', 'Read more books.'],
  [
    '10⁶ or 10⁻³ or 2^32 or x²',
    '10 to the power of 6 or 10 to the power of minus 3 or 2 to the power of 32 or x squared',
  ],
  [
    '2¾ feet, 1 1/2 cups, on 3/4/2020 24/7',
    '2 and 3 quarters feet, 1 and one half cups, on 3/4/2020 24/7',
  ],
  ['𝐁𝐢𝐠 𝘯𝘦𝘸𝘴 ｔｏｄａｙ', 'Big news today'],
])('%j', (written, said) => {
  expect(toSpoken(written).text.replace(/ +/g, ' ').trim()).toBe(said);
});
