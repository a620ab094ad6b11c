import { AppError } from '../../i18n/AppError.js';
import { t } from '../../i18n/index.js';
import { prefsChanged, writePrefs } from '../prefs.js';
import { command } from './command.js';

const SPEECH_PREFS = ['rate', 'voiceId', 'pronunciations'];

export const changePrefs = command(async ({ app, player, dispatch, getState }, changes) => {
  const before = getState().prefs;
  dispatch(prefsChanged(changes));
  const { prefs } = getState();
  const affectsSpeech = SPEECH_PREFS.some((name) => prefs[name] !== before[name]);
  await Promise.all([writePrefs(app, prefs), affectsSpeech && player.applyPrefs()]);
});

/** Permission to notify is asked for only here, when the reminder is switched on. */
export const changeReminder = command(async ({ app, dispatch, getState }, changes) => {
  const { notifier } = app;
  if (changes.isReminderOn && !(await notifier.requestPermission()))
    throw new AppError('notificationsOff');
  await dispatch(changePrefs(changes));

  const { isReminderOn, reminderHour: hour, reminderMinute: minute } = getState().prefs;
  if (!isReminderOn) return notifier.cancel();
  await notifier.scheduleDaily({
    hour,
    minute,
    title: t('reminder.title'),
    body: t('reminder.body'),
  });
});

export const openVoiceSettings = command(({ app }) => app.links.openVoiceSettings());
