const PALETTES = {
	light: {
		ground: '#FFFDF8',
		chip: '#ECE5D6',
		text: '#1D1913',
		muted: '#655A49',
		accent: '#1F6B5C',
		near: '#B06A0A',
		over: '#B42A2A',
	},
	dark: {
		ground: '#16140F',
		chip: '#2D2920',
		text: '#F4EEE1',
		muted: '#B3A892',
		accent: '#6CC4AE',
		near: '#E5A54B',
		over: '#F2867C',
	},
};

/** Returns the colour assets that Palette.swift names. `$accent` is also the system's tint. */
function buildColors(getColor) {
	const names = ['ground', 'chip', 'text', 'muted', 'near', 'over'];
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
