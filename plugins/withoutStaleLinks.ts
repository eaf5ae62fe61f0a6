import { CodeGenerator, withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

const FORGET_LINK = `    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isFromRecents || savedInstanceState != null) intent.data = null`;

/**
 * Android hands a reopened or rebuilt activity the link that first launched it, which would start
 * or stop tracking again. JavaScript cannot tell that link from a new one.
 */
const withoutStaleLinks: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: FORGET_LINK,
      tag: 'without-stale-links',
      comment: '//',
      anchor: /super\.onCreate\(/,
      offset: 0,
    }).contents;
    return mod;
  });

export default withoutStaleLinks;
