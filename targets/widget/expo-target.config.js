const { phoneColors } = require('../colors');

const APP_GROUPS_KEY = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
	type: 'widget',
	name: 'EvendayWidget',
	displayName: config.name,
	bundleIdentifier: '.widget',
	deploymentTarget: '17.0',
	colors: phoneColors,
	entitlements: { [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY] },
});
