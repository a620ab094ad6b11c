// The native halves of @bacons/apple-targets and react-native-android-widget.
import { NativeModules } from 'react-native';

export const homeScreen = { placed: [], drawn: null, groupDefaults: {}, reloaded: null };

NativeModules.AndroidWidget = {
  getWidgetInfo: async (name) => homeScreen.placed.filter(({ widgetName }) => widgetName === name),
  drawWidgetById: (trees) => (homeScreen.drawn = trees),
};

globalThis.expo.modules.ExtensionStorage = {
  setString: (key, value, group) => (homeScreen.groupDefaults[group] = { [key]: value }),
  reloadWidget: () => (homeScreen.reloaded = { ...homeScreen.groupDefaults }),
};
