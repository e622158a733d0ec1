const { watchColors } = require('../colors');

const APP_GROUPS_KEY = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
	type: 'watch-widget',
	name: 'EvendayWatchWidget',
	displayName: config.name,
	bundleIdentifier: '.watch.widget',
	deploymentTarget: '10.0',
	colors: watchColors,
	entitlements: { [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY] },
});
