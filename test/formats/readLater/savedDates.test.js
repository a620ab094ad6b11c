import { read, refusalOf } from './importing.js';

const table = (dates, header = 'url,time_added') =>
  [header, ...dates.map((date, index) => `https://example.com/${index},"${date}"`)].join('\n');
const datesIn = async (file, options) =>
  (await read(file, options)).articles.map(
    ({ savedAt }) => savedAt && new Date(savedAt).toISOString(),
  );
const firstDayIn = async (file, options) => (await datesIn(file, options))[0].slice(0, 10);

test.each([
  ...[
    '1700000000',
    '1700000000000',
    '1700000000000000',
    '1700000000000000000',
    '13344473600000000',
  ],
  ...['1700000000.0', '1,700,000,000', '1.700.000.000,00', '1 700 000 000', '1.700000000E+09'],
  ...['45244.92592593', '45244,92592593', '20231114221320', 'November 14, 2023 10:13:20 PM'],
])('reads %s', async (date) => {
  expect(await datesIn(table([date]))).toEqual(['2023-11-14T22:13:20.000Z']);
});

test.each(['', '0', '-1', '7', '99999999999', '#VALUE!'])('%p is no date', async (date) => {
  expect(await datesIn(table([date]))).toEqual([null]);
});

describe('03/04/2025', () => {
  test('follows the order that another row shows', async () => {
    expect(await firstDayIn(table(['03/04/2025', '31/01/2025']))).toBe('2025-04-03');
    expect(await firstDayIn(table(['03/04/2025', '01/31/2025']))).toBe('2025-03-04');
  });

  test('has the day first in an export from wallabag', async () => {
    expect(await firstDayIn(table(['03/04/2025'], 'URL,Creation date,MIME Type'))).toBe(
      '2025-04-03',
    );
  });

  test('is otherwise asked about', async () => {
    const file = table(['2025-01-31', '03/04/2025']);
    expect((await refusalOf(file)).code).toBe('ambiguousDates');
    expect((await refusalOf(file)).message).toContain('“03/04/2025” in row 3');
    expect(await firstDayIn(table(['03/04/2025']), { dateOrder: 'monthFirst' })).toBe('2025-03-04');
  });

  test('is asked about when the other rows disagree', async () => {
    const file = table(['03/04/2025', '31/01/2025', '01/31/2025']);
    expect((await refusalOf(file)).code).toBe('ambiguousDates');
  });
});

describe('a timestamp that a spreadsheet rounded', () => {
  test('fails its row', async () => {
    const { articles, failed } = await read(table(['1700000000', '1.6E+09']));
    expect(articles).toHaveLength(1);
    expect(failed).toMatchObject([{ row: 3, reason: expect.stringContaining('1.6E+09') }]);
  });

  test('is the cause given when every row has one', async () => {
    expect((await refusalOf(table(['1,60032E+12', '1.7E+12']))).message).toContain(
      'rounded its date to 1,60032E+12',
    );
  });

  test('is told from a round number among exact ones', async () => {
    expect(await firstDayIn(table(['1.7E+09', '1.700000001E+09']))).toBe('2023-11-14');
  });
});
