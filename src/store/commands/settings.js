import { RELEASE } from '../../config/release.js';
import { AppError } from '../../i18n/AppError.js';
import { t } from '../../i18n/index.js';
import { mergePrefs, withChangeTimes, withKnownTimes } from '../../rules/prefChanges.js';
import { portablePrefs } from '../../rules/prefs.js';
import { prefsChanged, writePrefs } from '../prefs.js';
import { command } from './command.js';

const speechKey = ({ rate, voiceId, pronunciations, neverSaid }) =>
  JSON.stringify([rate, voiceId, pronunciations, neverSaid]);

async function storePrefs({ app, player, dispatch, getState }, changes) {
  const before = getState().prefs;
  dispatch(prefsChanged(changes));
  const { prefs } = getState();
  const affectsSpeech = speechKey(prefs) !== speechKey(before);
  await Promise.all([writePrefs(app, prefs), affectsSpeech && player.applyPrefs()]);
}

export const changePrefs = command((context, changes) => {
  const { prefs } = context.getState();
  return storePrefs(
    context,
    withChangeTimes(prefs, { ...prefs, ...changes }, context.app.clock.now()),
  );
});

/** Takes each of a backup's settings that was changed later than the one here. */
export const restorePrefs = command(async (context, backedUp, createdAt) => {
  const here = context.getState().prefs;
  const merged = mergePrefs(here, withKnownTimes(portablePrefs(backedUp), createdAt));
  if (merged.isReminderOn && !here.isReminderOn)
    merged.isReminderOn = await context.app.notifier.requestPermission();
  await storePrefs(context, merged);
  if (merged.isReminderOn || here.isReminderOn) await scheduleReminder(context);
});

/** Permission to notify is asked for only when the reminder is switched on. */
export const changeReminder = command(async (context, changes) => {
  if (changes.isReminderOn && !(await context.app.notifier.requestPermission()))
    throw new AppError('notificationsOff');
  await context.dispatch(changePrefs(changes));
  await scheduleReminder(context);
});

function scheduleReminder({ app: { notifier }, getState }) {
  const { isReminderOn, reminderHour: hour, reminderMinute: minute } = getState().prefs;
  if (!isReminderOn) return notifier.cancel();
  return notifier.scheduleDaily({
    hour,
    minute,
    title: t('reminder.title'),
    body: t('reminder.body'),
  });
}

export const openVoiceSettings = command(({ app }) => app.links.openVoiceSettings());

/** Takes the services alone, so that it works when the database won't open. */
export async function shareLogFile({ files, log }) {
  if (!log.read()) throw new AppError('emptyLog');
  const heading = t('settings.version', { version: RELEASE });
  await files.share('earleaf-log.txt', 'text/plain', (write) =>
    write(`${heading}\n\n${log.read()}\n`),
  );
}

export const shareLog = command(({ app }) => shareLogFile(app));
