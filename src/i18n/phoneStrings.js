export default {
  'error.storeUnreachable': 'The store couldn’t be reached. Check your connection and try again.',
  'error.fileMissing': 'The original file is no longer on this phone.',

  'notifier.channel': 'Daily reminder',

  'widget.heading': 'Today’s picks',
  'widget.play': 'Play',
  'widget.heard': 'Heard',
  'widget.invitation': 'Tap to hear what’s waiting today.',
  'widget.label': 'Play today in Earleaf',
};
