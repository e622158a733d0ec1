/**
 * When Android recreates a task whose process it has killed, a link arrives in `onNewIntent` before
 * JavaScript listens, and React Native drops it. Storing the intent makes it the initial URL.
 */
import { CodeGenerator, withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

const ON_NEW_INTENT = `  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`;

const withLatestIntent: ConfigPlugin = (config) =>
	withMainActivity(config, (modConfig) => {
		modConfig.modResults.contents = CodeGenerator.mergeContents({
			src: modConfig.modResults.contents,
			newSrc: ON_NEW_INTENT,
			anchor: /^class MainActivity\b/,
			offset: 1,
			tag: 'evenday-latest-intent',
			comment: '//',
		}).contents;
		return modConfig;
	});

export default withLatestIntent;
