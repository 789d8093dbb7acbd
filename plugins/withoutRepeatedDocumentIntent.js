const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const KOTLIN_SOURCE = `
    val isFromHistory = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (intent.scheme == "content" && (isFromHistory || savedInstanceState != null)) intent.data = null`;

/**
 * When Android recreates an activity, as after the death of its process, it delivers the intent
 * that first launched it. A file that came by "Open with" would be imported again.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutRepeatedDocumentIntent(config) {
  return withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'duskline-repeated-document-intent',
      src: modConfig.modResults.contents,
      newSrc: KOTLIN_SOURCE,
      anchor: /override fun onCreate\(savedInstanceState: Bundle\?\)/,
      offset: 1,
      comment: '    //',
    }).contents;
    return modConfig;
  });
};
