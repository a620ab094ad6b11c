import config from '../../app.json';

export const RELEASE = config.expo.version;
