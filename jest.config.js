module.exports = {
	testEnvironment: '<rootDir>/test/environment.js',
	testMatch: ['**/__tests__/**/*.test.{ts,tsx}'],
	// The app's Babel config adds NativeWind's JSX runtime, which needs a React Native host.
	transform: {
		'\\.[jt]sx?$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }],
	},
	moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
	modulePathIgnorePatterns: ['<rootDir>/dev/dist'],
	setupFiles: ['<rootDir>/test/configure-properties.ts'],
	testTimeout: 60_000,
};
