import { ExtensionStorage } from '@bacons/apple-targets';
import { Platform } from 'react-native';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import { palettes } from '../config/tokens.js';
import { dayOf } from '../text/calendar.js';
import PicksWidget from './PicksWidget.js';

// targets/widgets repeats the first two of these names, and plugins/androidWidget.cjs the third.
const APP_GROUP = 'group.app.earleaf';
const SNAPSHOT_KEY = 'widgetSnapshot';
const ANDROID_WIDGET = 'DailyPicks';

/**
 * Widgets
 * `show({ day, picks })` gives the Home Screen widgets that day's picks, each as `{ title, siteName,
 * isHeard }`. They draw them until the day is over. With no widget, it does no harm.
 * Create this as the bundle loads: Android starts the app without a screen to draw its widget.
 */
export function createWidgets(services) {
  return Platform.OS === 'ios' ? { show: showOnIos } : createAndroidWidget(services);
}

async function showOnIos(snapshot) {
  new ExtensionStorage(APP_GROUP).set(SNAPSHOT_KEY, JSON.stringify(snapshot));
  ExtensionStorage.reloadWidget();
}

function createAndroidWidget({ clock, log, storage }) {
  function draw(snapshot, { height }) {
    const now = clock.now();
    const picks = snapshot?.day === dayOf(now) ? snapshot.picks : [];
    const inColors = (colors) => <PicksWidget {...{ picks, now, height, colors }} />;
    return { light: inColors(palettes.light), dark: inColors(palettes.dark) };
  }

  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    const snapshot = await storage
      .getItem(SNAPSHOT_KEY)
      .then(JSON.parse)
      .catch(log.caught('widget', null));
    renderWidget(draw(snapshot, widgetInfo));
  });

  return {
    async show(snapshot) {
      await storage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot));
      await requestWidgetUpdate({
        widgetName: ANDROID_WIDGET,
        renderWidget: (widgetInfo) => draw(snapshot, widgetInfo),
      });
    },
  };
}
