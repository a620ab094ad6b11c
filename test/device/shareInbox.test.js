import { filePayload, sharingModule, sheet, textPayload } from './support/shareSheet.js';
import { comeToFront, isIos, launchWith, openWhileRunning, settle } from './support/phone.js';
import { fileOf } from '../../dev/standIns/files.js';
import { createLocalShareInbox } from '../../dev/standIns/shareInbox.js';
import { createShareInbox } from '../../src/device/shareInbox.js';
import { baseServices } from './support/services.js';

const SHARE_LINK = 'earleaf://expo-sharing';
const STORY = 'https://example.com/story';

let inbox, shares, stopListening;

function open(create) {
  Object.assign(sheet, { waiting: [], requestedLinks: [] });
  inbox = create(baseServices());
  shares = [];
}

function listen() {
  stopListening = inbox.onShare((share) => shares.push(share));
  return settle();
}

function arrive(...payloads) {
  sheet.waiting = payloads;
  return openWhileRunning(SHARE_LINK);
}

const textOf = async (file) => new TextDecoder().decode(await file.read());

afterEach(() => stopListening());

const ADAPTER = {
  create: createShareInbox,
  shareText: (text) => arrive(textPayload(text)),
  shareFile: (name, text) => arrive(filePayload(name, text)),
};
const STAND_IN = {
  create: createLocalShareInbox,
  shareText: (text) => inbox.share({ text }),
  shareFile: (name, text) => inbox.share({ file: fileOf(name, new TextEncoder().encode(text)) }),
};

describe.each([
  ['adapter', ADAPTER],
  ['stand-in', STAND_IN],
])('the ShareInbox contract: %s', (_, { create, shareText, shareFile }) => {
  beforeEach(() => open(create));

  test('the share that launched the app waits for a listener, and is taken once', async () => {
    await shareText(STORY);
    await listen();
    await comeToFront();
    stopListening();
    await listen();
    expect(shares).toEqual([{ text: STORY }]);
  });

  test('each later share arrives, even of the same link, until cancelled', async () => {
    const texts = [STORY, STORY, `A good read ${STORY}`];
    await listen();
    for (const text of texts) await shareText(text);
    stopListening();
    await shareText('Too late');
    expect(shares).toEqual(texts.map((text) => ({ text })));
  });

  test('a file keeps its name, and stays readable after later shares', async () => {
    await listen();
    await shareFile('My feeds.opml', '<opml/>');
    await shareFile('Tides.pdf', '%PDF');
    const files = shares.map(({ file }) => file);
    expect(files).toMatchObject([{ name: 'My feeds.opml', size: 7 }, { name: 'Tides.pdf' }]);
    expect(await Promise.all(files.map(textOf))).toEqual(['<opml/>', '%PDF']);
  });
});

describe('on a phone', () => {
  beforeEach(() => {
    open(createShareInbox);
    return listen();
  });

  test('a share that no event announces is found on coming to the front', async () => {
    sheet.waiting = [textPayload(STORY)];
    await launchWith(SHARE_LINK);
    expect(shares).toEqual([{ text: STORY }]);
  });

  test('a link wins over the title sent with it, and is not requested', async () => {
    await arrive(textPayload('A good read'), textPayload(STORY));
    expect(shares).toEqual([{ text: STORY }]);
    expect(sheet.requestedLinks).toEqual([]);
  });

  test('text that spells a file’s address is only text', async () => {
    await arrive(textPayload('file:///mock/document/notes.pdf'));
    expect(shares).toEqual([{ text: 'file:///mock/document/notes.pdf' }]);
  });

  test('a file that was not handed over says so when it is read', async () => {
    await arrive(filePayload('Tides.pdf', null));
    await expect(shares[0].file.read()).rejects.toMatchObject({ code: 'fileUnreadable' });
    expect(sheet.waiting).toEqual([]);
  });

  if (isIos) {
    test('a build without the share extension has no shares and no errors', async () => {
      jest.spyOn(sharingModule, 'getSharedPayloads').mockImplementationOnce(() => {
        throw new Error('Failed to resolve the app group');
      });
      await comeToFront();
      expect(shares).toEqual([]);
    });
  } else {
    test('a share that arrives while a file is being copied is not lost', async () => {
      const copy = sharingModule.getResolvedSharedPayloadsAsync;
      jest
        .spyOn(sharingModule, 'getResolvedSharedPayloadsAsync')
        .mockImplementationOnce(() => copy().finally(() => void arrive(textPayload(STORY))));
      await arrive(filePayload('Tides.pdf', '%PDF'));
      expect(shares).toMatchObject([{ file: { name: 'Tides.pdf' } }, { text: STORY }]);
    });
  }
});
