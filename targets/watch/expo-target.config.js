const { watchColors } = require('../colors');

const APP_GROUPS_KEY = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
	type: 'watch',
	name: 'EvendayWatch',
	displayName: config.name,
	bundleIdentifier: '.watch',
	deploymentTarget: '10.0',
	colors: watchColors,
	icon: '../../assets/images/icon.png',
	entitlements: { [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY] },
});
