import { CHOICES, portablePrefs } from './prefs.js';

// `prefs.changedAt` says when each setting last changed. Each pronunciation is a setting of its own.

const SAYING = 'say ';

function settingsOf(prefs) {
  const { pronunciations = [], changedAt, ...others } = portablePrefs(prefs);
  const sayings = pronunciations.map((pair) => [SAYING + pair.written, pair]);
  return new Map([...Object.entries(others), ...sayings]);
}

const namesIn = (...settings) => [...new Set(settings.flatMap((each) => [...each.keys()]))];

/** `after`, with each setting that differs from `before` marked as changed at `time`. */
export function withChangeTimes(before, after, time) {
  const [old, now] = [before, after].map(settingsOf);
  const changed = namesIn(old, now).filter(
    (name) => JSON.stringify(old.get(name)) !== JSON.stringify(now.get(name)),
  );
  return {
    ...after,
    changedAt: { ...before.changedAt, ...Object.fromEntries(changed.map((name) => [name, time])) },
  };
}

/** Prefs from the first release have no times, so what isn't a default counts as set at `time`. */
export function withKnownTimes(prefs, time) {
  return prefs.changedAt ? prefs : withChangeTimes(CHOICES, { ...CHOICES, ...prefs }, time);
}

/** The prefs here, with each setting that the `other` prefs changed later. */
export function mergePrefs(here, other) {
  const [ours, theirs] = [here, other].map(settingsOf);
  const changedAt = { ...here.changedAt };
  for (const [name, time] of Object.entries(other.changedAt)) {
    if (changedAt[name] >= time) continue;
    changedAt[name] = time;
    ours.set(name, theirs.get(name));
  }
  const settings = [...ours].filter(([, value]) => value !== undefined);
  const isSaying = ([name]) => name.startsWith(SAYING);
  return {
    ...Object.fromEntries(settings.filter((setting) => !isSaying(setting))),
    pronunciations: settings.filter(isSaying).map(([, pair]) => pair),
    changedAt,
  };
}
