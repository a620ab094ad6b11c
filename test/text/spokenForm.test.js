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
])('%j', (written, said) => {
  expect(toSpoken(written).text.replace(/ +/g, ' ').trim()).toBe(said);
});
