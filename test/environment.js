const { TestEnvironment } = require('jest-environment-node');

/** A test's `process.env` is a copy, so only the environment can change the real time zone. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
	async setup() {
		await super.setup();
		this.global.setTimeZone = (timeZone) => {
			process.env.TZ = timeZone;
		};
		this.global.setTimeZone('UTC');
	}
};
