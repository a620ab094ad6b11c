/** Shows nothing. `scheduled` is the daily reminder, and `isAllowed` the answer to being asked. */
export function createLocalNotifier() {
  const notifier = {
    scheduled: null,
    timesAsked: 0,
    isAllowed: true,
    async requestPermission() {
      notifier.timesAsked += 1;
      return notifier.isAllowed;
    },
    scheduleDaily: async (reminder) => void (notifier.scheduled = reminder),
    cancel: async () => void (notifier.scheduled = null),
  };
  return notifier;
}
