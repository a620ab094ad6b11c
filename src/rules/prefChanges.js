import { fingerprint } from '../text/fingerprint.js';
import { CHOICES, portablePrefs } from './prefs.js';

// `prefs.changedAt` says when each setting last changed. Each entry of a list is a setting of its
// own, and these give its name.
const LISTS = { pronunciations: ({ written }) => written, neverSaid: fingerprint };

function settingsOf(prefs) {
  const { changedAt, ...choices } = portablePrefs(prefs);
  return new Map(
    Object.entries(choices).flatMap(([name, value]) =>
      name in LISTS
        ? value.map((entry) => [`${name} ${LISTS[name](entry)}`, entry])
        : [[name, value]],
    ),
  );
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
  const merged = { ...Object.fromEntries(Object.keys(LISTS).map((list) => [list, []])), changedAt };
  for (const [setting, value] of ours) {
    const [name] = setting.split(' ');
    if (value !== undefined) merged[name] = name in LISTS ? [...merged[name], value] : value;
  }
  return merged;
}
