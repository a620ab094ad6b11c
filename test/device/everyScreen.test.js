import { hold, launch, press, see, services, share, type } from './support/app.js';
import { textPayload } from './support/shareSheet.js';
import { screen } from '@testing-library/react-native';
import { PAYWALLED_HOST } from '../../dev/demo/sites.js';

const SAMPLE = 'Every Lighthouse Has a Name';
const READER = [new RegExp(`^${SAMPLE}`)];
const MENU = [`More actions: ${SAMPLE}`];
const FOLDER = ['Library', /^Long walks/];
const SITE = ['Latest', 'Sites', /^Harbour Notes/];

// Each screen, sheet and dialog: what to press from Listen Now, and words that it then shows.
const PLACES = {
  'Listen Now': [[], 'Today’s picks'],
  Latest: [['Latest'], 'Let this day pass'],
  Library: [['Library'], 'Long walks'],
  Reader: [READER, /headland/],
  'Sleep timer': [[...READER, 'All controls', 'Sleep timer'], 'End of this item'],
  'Up next': [[...READER, 'All controls', 'Up next'], /^How a Swarm/],
  Contents: [[...READER, 'Contents'], 'A fire on a hill'],
  'Text and voice': [[...READER, 'Text'], 'OpenDyslexic'],
  Picture: [
    ['Latest', /^In Defence of Mud/, /^Picture: Three wading/, 'Zoom in'],
    /^Plover, redshank/,
  ],
  'Item menu': [MENU, 'Mark as heard'],
  Move: [[...MENU, 'Move'], 'No folder'],
  Rename: [[...MENU, 'Rename'], 'Rename this save'],
  Sort: [['Library', /^Sort/], 'Shortest'],
  Selection: [['Library', 'Select'], '0 selected'],
  'Kept passages': [['Library', 'Kept passages'], 'Nothing kept yet'],
  'New folder': [['Library', 'New folder'], 'Create'],
  Folder: [FOLDER, 'This folder is empty'],
  'Delete folder': [[...FOLDER, /^Delete/], 'Delete “Long walks”?'],
  Sites: [['Latest', 'Sites'], 'harbour-notes.example'],
  'Muted words': [['Latest', 'Sites', 'Muted words'], 'Mute on all sites'],
  Site: [SITE, 'Last successful check'],
  'Rename site': [[...SITE, /^Name/], 'Rename site'],
  Unfollow: [[...SITE, 'Unfollow'], 'Unfollow Harbour Notes?'],
  Add: [['Add'], 'More ways to add'],
  Directory: [['Add', 'Browse directory'], 'Directory'],
  Suggestions: [['Add', 'Suggestions'], 'Nothing to suggest yet'],
  Settings: [['Settings'], 'Your data'],
  Import: [['Settings', 'Import or restore'], 'Choose a file'],
  Voices: [['Settings', 'Voice'], 'On this device'],
  Pronunciations: [['Settings', 'Pronunciations'], 'Add pronunciation'],
  Paywall: [['Settings', 'Free'], 'Lifetime'],
  'Privacy policy': [['Settings', 'Privacy policy'], 'What sites can see'],
  'Terms of use': [['Settings', 'Terms of use'], 'No warranty'],
  Notices: [['Settings', 'Fonts and libraries'], /^Literata/],
};

beforeAll(async () => {
  await launch({ isOnboarded: false });
  await press('Next', 'Next', 'Get started', 'Play today', 'Pause', 'Library', 'New folder');
  await type('Folder name', 'Long walks');
  await press('Create');
  await share(textPayload('https://harbour-notes.example/'));
  await press('Follow');
  screen.unmount();
});

test.each(Object.entries(PLACES))('%s opens', async (_, [presses, words]) => {
  await launch();
  await press(...presses);
  await see(words);
  expect(services.log.read()).toBe('');
});

test('Passage opens', async () => {
  await launch();
  await press(...READER);
  await hold(/^headland/);
  await see('Sentence before');
  expect(services.log.read()).toBe('');
});

test('Not downloaded opens', async () => {
  await launch();
  await share(textPayload(`https://${PAYWALLED_HOST}/markets`));
  await press(/^Save/, 'Library', 'Select', /^evening-ledger/, 'Download for offline', 'See which');
  expect(await see('Not downloaded')).toHaveLength(1);
});
