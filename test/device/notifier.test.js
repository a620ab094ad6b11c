import { centre } from './support/notifications.js';
import { isIos } from './support/phone.js';
import { createLocalNotifier } from '../../dev/standIns/notifier.js';
import { createNotifier } from '../../src/device/notifier.js';

const MORNING = { hour: 8, minute: 0, title: 'Earleaf', body: 'Your picks are ready.' };
const EVENING = { ...MORNING, hour: 18, minute: 30 };

let notifier;

beforeEach(() => {
  Object.assign(centre, { isAllowed: true, channels: new Set(), scheduled: new Map() });
});

describe.each([
  ['adapter', createNotifier, () => centre, () => [...centre.scheduled.values()]],
  ['stand-in', createLocalNotifier, () => notifier, () => [notifier.scheduled].filter(Boolean)],
])('the Notifier contract: %s', (_, create, system, scheduled) => {
  beforeEach(() => {
    notifier = create();
  });

  test.each([true, false])('the listener’s answer of %s is passed on', async (isAllowed) => {
    system().isAllowed = isAllowed;
    expect(await notifier.requestPermission()).toBe(isAllowed);
  });

  test('a new reminder replaces the last', async () => {
    await notifier.scheduleDaily(MORNING);
    await notifier.scheduleDaily(EVENING);
    expect(scheduled()).toMatchObject([EVENING]);
  });

  test('cancelling leaves none, and can be repeated', async () => {
    await notifier.scheduleDaily(MORNING);
    await notifier.cancel();
    await notifier.cancel();
    expect(scheduled()).toEqual([]);
  });

  test('switching off straight after switching on leaves none', async () => {
    await Promise.all([notifier.scheduleDaily(MORNING), notifier.cancel()]);
    expect(scheduled()).toEqual([]);
  });
});

test('the reminder repeats daily, on Android in a channel of its own', async () => {
  await createNotifier().scheduleDaily(MORNING);
  const [{ type, channelId }] = centre.scheduled.values();
  expect(type).toBe('daily');
  expect([...centre.channels]).toEqual(isIos ? [] : [channelId]);
});
