// The native halves of expo-notifications.
import { installNativeModule, isIos } from './phone.js';

export const centre = { isAllowed: true, channels: new Set(), scheduled: new Map() };

installNativeModule('NotificationsServerRegistrationModule', {
  getRegistrationInfoAsync: async () => null,
});

installNativeModule('ExpoNotificationChannelGroupManager');
installNativeModule('ExpoNotificationChannelManager', {
  setNotificationChannelAsync: async (id) => void centre.channels.add(id),
});

installNativeModule('ExpoNotificationPermissionsModule', {
  // Android shows its prompt only to an app that has a channel.
  requestPermissionsAsync: async () => ({
    granted: centre.isAllowed && (isIos || centre.channels.size > 0),
  }),
});

installNativeModule('ExpoNotificationScheduler', {
  async scheduleNotificationAsync(id, content, trigger) {
    centre.scheduled.set(id, { ...content, ...trigger });
    return id;
  },
  cancelScheduledNotificationAsync: async (id) => void centre.scheduled.delete(id),
});
