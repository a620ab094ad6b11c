import { homeScreen } from './support/homeScreen.js';
import { isIos, settle } from './support/phone.js';
import { readFileSync } from 'node:fs';
import storage from '@react-native-async-storage/async-storage/jest/async-storage-mock';
import { AppRegistry } from 'react-native';
import { DAY } from '../../src/config/time.js';
import { createWidgets } from '../../src/device/widgets.js';
import { dayOf, formatWeekday } from '../../src/text/calendar.js';
import { NOW } from '../support/content.js';
import { createManualClock } from '../support/manualClock.js';
import { baseServices } from './support/services.js';

const SNAPSHOT = {
  day: dayOf(NOW),
  picks: [
    { title: 'Tides', siteName: 'The Coast', isHeard: true },
    { title: 'Moss', siteName: null, isHeard: false },
  ],
};

const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockReturnValue();
let clock, widgets;

beforeEach(async () => {
  await storage.clear();
  Object.assign(homeScreen, { placed: [], drawn: null });
  clock = createManualClock();
  widgets = createWidgets(baseServices({ clock, storage }));
});

if (isIos) {
  test('the picks are stored where the Swift reads them, and then the widgets reload', async () => {
    const swift = readFileSync('targets/widgets/PicksProvider.swift', 'utf8');
    const [, group, key] = swift.match(/suiteName: "(.+?)".+forKey: "(.+?)"/);
    await widgets.show(SNAPSHOT);
    expect(JSON.parse(homeScreen.reloaded[group][key])).toEqual(SNAPSHOT);
  });
} else {
  const WIDGET = { widgetName: 'DailyPicks', widgetId: 1, height: 200 };
  const HEADING = `Picks for ${formatWeekday(NOW)}`;
  const NO_PICKS = ['Earleaf', 'Tap to hear what’s waiting.'];

  const textsIn = ({ props, children }) => props.text ?? children.flatMap(textsIn);

  async function redrawUnopened(widget = WIDGET) {
    const [, provideTask] = registerTask.mock.lastCall;
    await provideTask()({ ...widget, widgetAction: 'WIDGET_UPDATE' });
    return textsIn(homeScreen.drawn.dark);
  }

  test('a placed widget draws the picks, and a tap plays', async () => {
    homeScreen.placed = [WIDGET];
    await widgets.show(SNAPSHOT);
    await settle();
    const { light } = homeScreen.drawn;
    expect(textsIn(light)).toEqual([HEADING, '✓ Tides', 'The Coast', 'Moss']);
    expect(light.props.clickActionData).toEqual({ uri: 'earleaf://play' });
  });

  test('a widget placed later draws the stored picks, without sites if it is short', async () => {
    await widgets.show(SNAPSHOT);
    expect(homeScreen.drawn).toBeNull();
    expect(await redrawUnopened({ ...WIDGET, height: 110 })).toEqual([HEADING, '✓ Tides', 'Moss']);
  });

  test('before the first picks, and once they are yesterday’s, it only invites a tap', async () => {
    expect(await redrawUnopened()).toEqual(NO_PICKS);
    await widgets.show(SNAPSHOT);
    clock.advance(DAY);
    expect(await redrawUnopened()).toEqual(NO_PICKS);
  });
}
