import * as Notifications from 'expo-notifications';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import { t } from '../i18n/index.js';

// Names the notification and its Android channel. Scheduling under a name replaces the last one.
const REMINDER = 'daily-reminder';

/**
 * Notifier, on local notifications only.
 * - `requestPermission()` asks if the system still lets it, and resolves to whether they may show.
 * - `scheduleDaily({ hour, minute, title, body })` replaces any earlier reminder.
 * - `cancel()` removes it.
 */
export function createNotifier() {
  const inTurn = pLimit(1);
  return {
    async requestPermission() {
      // Android shows no prompt for an app without a channel.
      await createChannel();
      const { granted } = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true, allowBadge: false },
      });
      return granted;
    },
    scheduleDaily: (reminder) => inTurn(schedule, reminder),
    cancel: () => inTurn(Notifications.cancelScheduledNotificationAsync, REMINDER),
  };
}

async function schedule({ hour, minute, title, body }) {
  await createChannel();
  const type = Notifications.SchedulableTriggerInputTypes.DAILY;
  await Notifications.scheduleNotificationAsync({
    identifier: REMINDER,
    content: { title, body, sound: true },
    trigger: { type, hour, minute, channelId: REMINDER },
  });
}

async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(REMINDER, {
    name: t('notifier.channel'),
    importance: Notifications.AndroidImportance.DEFAULT,
    showBadge: false,
  });
}
