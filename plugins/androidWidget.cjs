const { withPlugins } = require('expo/config-plugins');

const WIDGET = {
  name: 'DailyPicks',
  label: 'Today’s picks',
  description: 'See today’s picks, and tap to play them.',
  minWidth: '250dp',
  minHeight: '110dp',
  targetCellWidth: 4,
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
  // This is what takes yesterday's picks down when the app isn't opened.
  updatePeriodMillis: 3 * 60 * 60 * 1000,
};

/** Declares the Home Screen widget that src/device/PicksWidget.js draws. */
module.exports = function withAndroidWidget(config) {
  return withPlugins(config, [['react-native-android-widget', { widgets: [WIDGET] }]]);
};
