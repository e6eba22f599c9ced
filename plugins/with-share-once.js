const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const FORGET_OLD_SHARE = `    val isReopened = savedInstanceState != null ||
      (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    val isShare = intent.action == android.content.Intent.ACTION_SEND ||
      intent.action == android.content.Intent.ACTION_SEND_MULTIPLE ||
      intent.data?.host == "share" || intent.data?.host == "expo-sharing"
    if (isReopened && isShare) intent = android.content.Intent(android.content.Intent.ACTION_MAIN)`;

/**
 * Android hands an app the intent that first opened it whenever it is restored or reopened from Recents, and
 * expo-sharing would take that for a new share.
 */
module.exports = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: FORGET_OLD_SHARE,
      tag: 'dayleaf-share-once',
      comment: '    //',
      anchor: /super\.onCreate\(/,
      offset: 0,
    }).contents;
    return mod;
  });
