import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import { PALETTES, type Palette } from './src/theme/palette';

function createColorVariables(palette: Palette): Record<string, string> {
	return Object.fromEntries(Object.entries(palette).map(([name, color]) => [`--${name}`, color]));
}

/** Type is in rem and spacing in px, so that a browser's text size scales text alone, as a phone's does. */
function createFontSize(size: number, lineHeight: number): [string, string] {
	return [`${size / 16}rem`, `${lineHeight / 16}rem`];
}

const SPACING_STEPS = [0.5, 1.5, 2.5, 3.5, ...Array.from({ length: 65 }, (_, step) => step)];

export default {
	content: { relative: true, files: ['./{app,src}/**/*.{ts,tsx}', './dev/panel/**/*.tsx'] },
	presets: [require('nativewind/preset')],
	darkMode: 'class',
	theme: {
		colors: {
			transparent: 'transparent',
			...Object.fromEntries(
				Object.keys(PALETTES.light).map((name) => [name, `var(--${name})`])
			),
		},
		fontFamily: {
			regular: 'Lexend_400Regular',
			medium: 'Lexend_500Medium',
			semibold: 'Lexend_600SemiBold',
		},
		fontSize: {
			display: createFontSize(30, 38),
			title: createFontSize(22, 28),
			body: createFontSize(15, 21),
			note: createFontSize(13, 18),
			label: createFontSize(12, 16),
			// Inputs have no line height: on iOS it shifts the text off center.
			input: '1rem',
		},
		spacing: {
			px: '1px',
			...Object.fromEntries(SPACING_STEPS.map((step) => [step, `${step * 4}px`])),
		},
		borderRadius: { none: '0', field: '8px', button: '14px', sheet: '20px', full: '9999px' },
	},
	corePlugins: { fontWeight: false },
	plugins: [
		plugin(({ addBase }) =>
			addBase({
				'input:placeholder-shown': { color: 'var(--muted)' },
				':root': createColorVariables(PALETTES.light),
				'@media (prefers-color-scheme: dark)': {
					':root': createColorVariables(PALETTES.dark),
				},
			})
		),
	],
} satisfies Config;
