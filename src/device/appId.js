// The bundle identifier and the package of app.json.
export const APP_ID = 'app.earleaf';
