// app.config.ts registers the TypeScript loader that this needs.
const { PALETTES } = require('../src/theme/palette');

/** Returns the colour assets that Palette.swift names. `$accent` is also the system's tint. */
function buildColors(getColor) {
	const names = ['ground', 'chip', 'ink', 'muted', 'near', 'over'];
	return {
		...Object.fromEntries(names.map((name) => [name, getColor(name)])),
		$accent: getColor('accent'),
	};
}

module.exports = {
	phoneColors: buildColors((name) => ({
		light: PALETTES.light[name],
		dark: PALETTES.dark[name],
	})),
	// watchOS has no light appearance.
	watchColors: buildColors((name) => PALETTES.dark[name]),
};
