const light = {
	ground: '#FFFDF8',
	band: '#F6F1E7',
	chip: '#ECE5D6',
	rule: '#E3DAC8',
	ink: '#1D1913',
	muted: '#655A49',
	accent: '#1F6B5C',
	onAccent: '#FFFFFF',
	/** The accent at low strength, behind icons. */
	tint: '#E4EBE5',
	/** For the status dot only: it lacks the contrast for text. */
	near: '#B06A0A',
	over: '#B42A2A',
	vault: '#2B5C88',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
	ground: '#16140F',
	band: '#211E17',
	chip: '#2D2920',
	rule: '#3A352A',
	ink: '#F4EEE1',
	muted: '#B3A892',
	accent: '#6CC4AE',
	onAccent: '#0E201B',
	tint: '#202922',
	near: '#E5A54B',
	over: '#F2867C',
	vault: '#8DB8E3',
};

export const PALETTES = { light, dark };
