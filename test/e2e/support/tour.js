import { expect } from '@playwright/test';
import { SAMPLES } from './driver.js';

export const WINDOWS = {
  narrow: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  foldable: { width: 720, height: 840 },
  tablet: { width: 1180, height: 820 },
};

const ILLUSTRATED = 'In Defence of Mud';
const POST = 'Ten Minutes on a Rope Ladder';

/** Goes through every screen with the demo content, awaiting `visit(name)` at each. */
export async function tour(app, visit) {
  for (const leg of [firstLaunch, listening, reading, following, collecting, settings])
    await leg(app, visit);
}

async function pressEach(app, ...names) {
  for (const name of names) await app.press(name);
}

const leaveReader = (app) => app.press(/^(Back|Close)$/, app.reader);

async function firstLaunch(app, visit) {
  await app.open({ prefs: { suggestionsShown: true } });
  await visit('onboarding');
  await pressEach(app, 'Next', 'Next');
  await visit('onboarding-last');
  await app.press('Get started');
  await app.showTab('Latest');
  await app.expectText('Follow a site');
  await visit('latest-empty');
  await app.showTab('Listen Now');
  await app.press('Add');
  await visit('add');
  await app.sheet.getByRole('textbox').fill('https://plot-nineteen.example/winter');
  await expect(app.button('Follow')).toBeVisible();
  await visit('add-found');
  await app.press('Close');
}

async function listening(app, visit) {
  for (const site of ['harbour-notes', 'slow-kitchen']) await app.add(`${site}.example`, 'Follow');
  await expect(app.page.getByRole('status')).toBeHidden();
  await visit('listen-now');
  await app.press('Play today');
  await app.read(SAMPLES[0]);
  await app.reader.getByText('count', { exact: true }).click();
  await visit('reader-playing');
  await app.press('Sleep timer');
  await visit('sleep');
  await app.press('Close');
  await app.press('Up next', app.reader);
  await visit('up-next');
  await app.press('Close');
  await leaveReader(app);
}

async function reading(app, visit) {
  await app.showTab('Latest');
  await app.press(`Play: ${ILLUSTRATED}`);
  await app.read(ILLUSTRATED);
  await app.reader.getByText('promised', { exact: true }).click();
  await visit('reader');
  await app.press('Pause', app.reader);
  await app.press('Text');
  await visit('appearance');
  await pressEach(app, 'Close', 'Contents');
  await visit('contents');
  await app.sheet.getByRole('textbox').fill('curlew');
  await visit('find');
  await app.press(/each at its own table/);
  await visit('reader-found');
  await app.press(/^Picture: Three wading birds/);
  await visit('picture');
  await app.press('Close');
  await app.hold(app.reader.getByText('table.', { exact: true }));
  await visit('passage');
  await app.press('Keep', app.sheet);
  await app.press('Play', app.reader);
  await leaveReader(app);
}

async function following(app, visit) {
  await app.showTab('Latest');
  await expect(app.card(POST)).toBeVisible();
  await visit('latest');
  await app.press(`More actions: ${POST}`);
  await visit('item-menu');
  await app.press('Close');
  await app.press('Pause', app.nowPlaying);

  const hasSidebar = await app.page.getByRole('navigation').isVisible();
  if (!hasSidebar) {
    await app.press('Sites');
    await visit('sites');
  }
  await app
    .button(/^Harbour Notes/)
    .first()
    .click();
  await app.expectText('Last successful check');
  await visit('site');
  await app.press('Muted words');
  await app.page.getByRole('textbox', { name: 'Word or phrase' }).fill('ladder');
  await app.expectText('This would hide');
  await visit('muted-words');
  await pressEach(app, 'Back', /^Name/);
  await visit('rename-site');
  await pressEach(app, 'Cancel', 'Unfollow');
  await visit('unfollow');
  await pressEach(app, 'Cancel', 'Back', /directory$/i);
  await visit('directory');
  await app.press('Back');
  if (!hasSidebar) await app.press('Back');
}

async function collecting(app, visit) {
  await app.showTab('Library');
  await app.openImport();
  await visit('import');
  await pressEach(app, 'Dev tools', 'Pocket export');
  await app.expectText('6 articles');
  await visit('import-preview');
  await app.press('Import');
  await app.expectText('Import finished');
  await visit('import-results');
  await pressEach(app, 'Done', 'Add', /^Suggestions/);
  await app.expectText('You save from these sites most');
  await visit('suggestions');
  await pressEach(app, 'Close', 'New folder');
  await app.sheet.getByRole('textbox').fill('Long walks');
  await visit('new-folder');
  await app.press('Create');
  await app.expectText('Long walks');
  await visit('library');
  await app.press('Select');
  await app.page.getByRole('checkbox').first().click();
  await visit('selection');
  await pressEach(app, 'Cancel', /^Sort/);
  await visit('sort');
  await pressEach(app, 'Close', 'Kept passages');
  await app.expectText('each at its own table');
  await visit('passages');
  await pressEach(app, 'Back', 'Long walks');
  await app.expectText('This folder is empty');
  await visit('folder');
  await app.press('Back');
  await app.page.getByRole('textbox').fill('markets');
  await app.read('What the Markets Did Next');
  await expect(app.reader).toContainText('behind a paywall');
  await visit('reader-unreadable');
  await leaveReader(app);
}

async function settings(app, visit) {
  await app.showTab('Listen Now');
  await app.press('Settings');
  await visit('settings');
  for (const name of ['Voice', 'Pronunciations']) {
    await app.press(new RegExp(`^${name}`));
    await visit(name.toLowerCase());
    await app.press('Back');
  }
  await app.button(/^Restore purchases/).scrollIntoViewIfNeeded();
  await visit('settings-end');
  await app.press('Privacy policy');
  await visit('privacy');
  await pressEach(app, 'Back', /^Free/);
  await app.expectText('Lifetime');
  await visit('paywall');
}
