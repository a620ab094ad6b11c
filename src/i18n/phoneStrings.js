export default {
  'error.storeUnreachable': 'The store couldn’t be reached. Check your connection and try again.',
  'error.fileMissing': 'The original file is no longer on this phone.',
  'error.fileUnreadable': 'The file couldn’t be opened. Download it to this phone and try again.',
  'error.audioBusy': 'A call or another app is using the sound. Try again when it has finished.',

  'notifier.channel': 'Daily reminder',
  'share.unnamedFile': 'Shared file',

  'widget.name': 'Earleaf',
  'widget.heading': 'Picks for {day}',
  'widget.heard': '✓ {title}',
  'widget.invitation': 'Tap to hear what’s waiting.',
  'widget.play': 'Play today in Earleaf',
};
