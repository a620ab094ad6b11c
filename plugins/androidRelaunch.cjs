const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const FORGET_OLD_INTENT = `\
    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isFromRecents || savedInstanceState != null) {
      intent = android.content.Intent(this, MainActivity::class.java)
    }`;

/**
 * Android rebuilds an activity with the intent that first opened it. Without this, coming back from
 * Recents would take an old share again, or start playing unasked.
 */
module.exports = function withAndroidRelaunch(config) {
  return withMainActivity(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: FORGET_OLD_INTENT,
      tag: 'earleaf-relaunch',
      anchor: /override fun onCreate\(savedInstanceState/,
      offset: 1,
      comment: '    //',
    }).contents;
    return mod;
  });
};
