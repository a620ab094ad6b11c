import { createSlice } from '@reduxjs/toolkit';
import { withKnownTimes } from '../rules/prefChanges.js';
import { defaultPrefs, validPrefs } from '../rules/prefs.js';

const STORAGE_KEY = 'prefs';

export const prefsSlice = createSlice({
  name: 'prefs',
  initialState: defaultPrefs,
  reducers: { prefsChanged: (prefs, { payload }) => ({ ...prefs, ...validPrefs(payload) }) },
});

export const { prefsChanged } = prefsSlice.actions;

export const selectPrefs = ({ prefs }) => prefs;
export const selectRate = ({ prefs }) => prefs.rate;

export async function readPrefs({ prefsStorage, clock }) {
  const stored = validPrefs(JSON.parse(await prefsStorage.getItem(STORAGE_KEY)) ?? {});
  return { ...defaultPrefs, ...withKnownTimes(stored, clock.now()) };
}

export function writePrefs({ prefsStorage }, prefs) {
  return prefsStorage.setItem(STORAGE_KEY, JSON.stringify(prefs));
}
