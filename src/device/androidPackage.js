import config from '../../app.json';

export const ANDROID_PACKAGE = config.expo.android.package;
