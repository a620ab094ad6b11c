import config from '../../app.json' with { type: 'json' };

export const RELEASE = config.expo.version;
