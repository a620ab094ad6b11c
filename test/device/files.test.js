import { libraryCopy, sheet } from './support/shareSheet.js';
import { installBrowser } from './support/browser.js';
import { isIos } from './support/phone.js';
import { File as BrowserFile } from 'node:buffer';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { createBrowserFiles } from '../../dev/standIns/files.js';
import { createFiles } from '../../src/device/files.js';
import { baseServices } from './support/services.js';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => {}) }));
jest.spyOn(File.prototype, 'contentUri', 'get').mockImplementation(function () {
  return this.uri.replace('file:', 'content:');
});

const encode = (text) => new TextEncoder().encode(text);
const decode = (bytes) => new TextDecoder().decode(bytes);

const onPhone = () => ({
  files: createFiles(baseServices()),
  choose: (name, text) =>
    getDocumentAsync.mockResolvedValue({
      canceled: !name,
      assets: name && [{ name, uri: libraryCopy('4f2a', text) }],
    }),
  lastShared: async () => sheet.offered.at(-1),
  async lastViewed() {
    if (isIos) return sheet.offered.at(-1).text;
    const [, { data }] = startActivityAsync.mock.lastCall;
    return new File(data.replace('content:', 'file:')).text();
  },
});

function inBrowser() {
  const browser = installBrowser();
  return {
    files: createBrowserFiles(),
    choose: (name, text) => (browser.chosen = name ? [new BrowserFile([text], name)] : []),
    async lastShared() {
      const { name, blob } = browser.downloads.at(-1);
      return { name, mimeType: blob.type, text: await blob.text() };
    },
    lastViewed: () => browser.tabs.at(-1).text(),
  };
}

describe.each([
  ['adapter', onPhone],
  ['stand-in', inBrowser],
])('the Files contract: %s', (_, setUp) => {
  test('a picked file can be read whole or in parts, also after another is picked', async () => {
    const { files, choose } = setUp();
    choose('Saved links.csv', '0123456789');
    const file = await files.pick();
    choose('Other.csv', 'other');
    await files.pick();

    expect(file).toMatchObject({ name: 'Saved links.csv', size: 10 });
    const ranges = [[], [2, 3], [7], [8, 100], [20, 5]];
    const parts = await Promise.all(ranges.map((range) => file.read(...range)));
    expect(parts.map(decode)).toEqual(['0123456789', '234', '789', '89', '']);
  });

  test('closing the picker gives null', async () => {
    const { files, choose } = setUp();
    choose(null);
    expect(await files.pick()).toBeNull();
  });

  test('a shared file holds its own pieces and none of an earlier one’s', async () => {
    const { files, lastShared } = setUp();
    await files.share('Sites.opml', 'text/xml', (write) => write('earlier'));
    await files.share('Sites.opml', 'text/xml', async (write) => {
      await write('Café ');
      await write('🌿');
    });
    expect(await lastShared()).toEqual({
      name: 'Sites.opml',
      mimeType: 'text/xml',
      text: 'Café 🌿',
    });
  });

  test('a file that could not be finished is not shared', async () => {
    const { files, lastShared } = setUp();
    await files.share('Whole.txt', 'text/plain', (write) => write('whole'));
    const fail = () => Promise.reject(new Error('halfway'));
    await expect(files.share('Half.txt', 'text/plain', fail)).rejects.toThrow('halfway');
    expect(await lastShared()).toMatchObject({ name: 'Whole.txt' });
  });

  test.each(['a1.pdf', 'Café 100% #2?.pdf', 'either/or.pdf'])(
    '%s is kept until it is left out',
    async (name) => {
      const { files, lastViewed } = setUp();
      await files.keepOnly([]);
      await files.keep(name, encode('%PDF a longer first draft'));
      await files.keep(name, encode('%PDF kept'));
      await files.keep('dropped.pdf', encode('%PDF dropped'));
      await files.keepOnly([name]);

      await files.open(name);
      expect(await lastViewed()).toBe('%PDF kept');
      await expect(files.open('dropped.pdf')).rejects.toMatchObject({ code: 'fileMissing' });
    },
  );

  test('a file that is kept in parts replaces another only once it is whole', async () => {
    const { files, lastViewed } = setUp();
    const view = () => files.open('parts.pdf').then(lastViewed);
    await files.keep('parts.pdf', encode('%PDF first'));
    const add = files.keepInParts('parts.pdf');
    await add(encode('%PDF '), false);
    expect(await view()).toBe('%PDF first');
    await add(encode('second'), true);
    expect(await view()).toBe('%PDF second');
  });
});

test('a failed write is explained', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('ENOSPC');
  });
  await expect(createFiles(baseServices()).keep('a.pdf', encode('%PDF'))).rejects.toMatchObject({
    code: 'writeFailed',
  });
});

test('with no PDF viewer, a kept file goes to the share sheet', async () => {
  const files = createFiles(baseServices());
  startActivityAsync.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));
  await files.keep('b.pdf', encode('%PDF'));
  await files.open('b.pdf', 'application/pdf');
  expect(sheet.offered.at(-1)).toEqual({
    name: 'b.pdf',
    mimeType: 'application/pdf',
    text: '%PDF',
  });
});
