import { fileOf } from '../../dev/standIns/files.js';
import { shareLog } from '../../src/store/commands/settings.js';
import {
  confirmImport,
  leaveImport,
  readFile,
  takeFile,
} from '../../src/store/commands/transfer.js';
import { overlayClosed } from '../../src/store/shell.js';
import { prose } from '../support/content.js';
import { pdfFile } from '../support/pdfFile.js';
import { library } from '../support/seed.js';
import { settle } from '../support/testApp.js';
import { openTestStore } from '../support/testStore.js';
import { textFile } from '../support/transfer.js';

let app;
beforeEach(async () => {
  app = await openTestStore();
  app.network.setOnline(false);
});

const step = () => app.state().transfer.step;

test('shares wait their turn behind a sheet or a preview', async () => {
  for (const share of [
    { text: 'a.example' },
    { file: textFile('url\nhttps://b.example/') },
    { text: 'c.example' },
  ]) {
    await app.shareInbox.share(share);
  }
  expect([app.state().shell.overlay.props, step()]).toEqual([{ shared: 'a.example' }, 'choose']);
  await app.run(overlayClosed(app.state().shell.overlay.id));
  expect([app.state().shell.overlay, step()]).toEqual([null, 'preview']);
  await app.run(leaveImport());
  expect(app.state().shell.overlay.props).toEqual({ shared: 'c.example' });
});

test('an import asks about its dates, previews, stores once and then suggests sites', async () => {
  await app.run(takeFile(textFile('title,url,date\nTides,https://a.example/1,03/04/2020')));
  expect(step()).toBe('askDateOrder');
  await app.run(readFile('dayFirst'));
  expect([step(), await library(app, { search: 'tides' })]).toEqual(['preview', []]);
  await app.run(confirmImport(), confirmImport());
  expect(app.state().transfer.result).toMatchObject({ added: 1, duplicates: 0 });
  expect(await library(app, { search: 'tides' })).toMatchObject([
    { savedAt: new Date(2020, 3, 3).getTime() },
  ]);
  await app.run(leaveImport());
  expect(app.screens.has('Suggestions')).toBe(true);
});

test('a shared PDF opens in the reader, and its scratch copy goes', async () => {
  const file = { ...fileOf('tides.pdf', pdfFile({ pages: [prose(80)] })), close: jest.fn() };
  await app.shareInbox.share({ file });
  await settle();
  expect([...app.screens]).toEqual([['Reader', { id: (await library(app))[0].id }]]);
  expect(file.close).toHaveBeenCalled();
});

test('a file that can’t be read names its cause, and the log says so without quoting it', async () => {
  await app.run(takeFile(textFile('title,url\nMy secret diary,')), shareLog());
  expect(app.state().transfer).toMatchObject({
    step: 'failed',
    cause: expect.stringContaining('secret'),
  });
  expect(app.files.shared).toContain('AppError: noUsableRows');
  expect(app.files.shared).not.toContain('secret');
});
