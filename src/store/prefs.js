import { createSlice } from '@reduxjs/toolkit';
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

export async function readPrefs({ prefsStorage }) {
  const stored = JSON.parse(await prefsStorage.getItem(STORAGE_KEY));
  return { ...defaultPrefs, ...validPrefs(stored ?? {}) };
}

export function writePrefs({ prefsStorage }, prefs) {
  return prefsStorage.setItem(STORAGE_KEY, JSON.stringify(prefs));
}
