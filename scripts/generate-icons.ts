/** Renders assets/images: every icon and splash from mark.svg, and the Android widget's preview. */
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { PALETTES } from '@/theme/palette';

const ASSETS_DIRECTORY = path.join(__dirname, '..', 'assets');
const FONT_FILES = [
	require.resolve('@expo-google-fonts/lexend/400Regular/Lexend_400Regular.ttf'),
	require.resolve('@expo-google-fonts/lexend/600SemiBold/Lexend_600SemiBold.ttf'),
];

const PINE = PALETTES.light.accent;
const LIGHT_PINE = PALETTES.dark.accent;
const CREAM = PALETTES.light.band;
const WHITE = '#FFFFFF';
const BLACK = '#000000';

type ImageSpec = {
	name: string;
	pixelSize: number;
	/** The mark's width as a percentage of the image's width. */
	markPercent: number;
	color: string;
	background?: string;
	cornerRadiusPercent?: number;
};

const IMAGES: ImageSpec[] = [
	{ name: 'icon', pixelSize: 1024, markPercent: 60, color: CREAM, background: PINE },
	{ name: 'icon-dark', pixelSize: 1024, markPercent: 60, color: LIGHT_PINE },
	{ name: 'icon-tinted', pixelSize: 1024, markPercent: 60, color: WHITE, background: BLACK },
	// Android masks adaptive icons to a circle of 61% of the canvas.
	{ name: 'adaptive-icon', pixelSize: 1024, markPercent: 40, color: CREAM },
	{ name: 'monochrome-icon', pixelSize: 1024, markPercent: 40, color: WHITE },
	{ name: 'notification-icon', pixelSize: 96, markPercent: 88, color: WHITE },
	// Android 12 and later mask the splash image to a circle.
	{ name: 'splash-light', pixelSize: 1024, markPercent: 62, color: PINE },
	{ name: 'splash-dark', pixelSize: 1024, markPercent: 62, color: LIGHT_PINE },
	{
		name: 'favicon',
		pixelSize: 96,
		markPercent: 68,
		color: CREAM,
		background: PINE,
		cornerRadiusPercent: 22,
	},
];

function composeSvg(markSvg: string, image: ImageSpec): string {
	const { markPercent, color, background = 'none', cornerRadiusPercent = 0 } = image;
	const offset = (100 - markPercent) / 2;
	return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" color="${color}">
		<rect width="100" height="100" rx="${cornerRadiusPercent}" fill="${background}"/>
		<g transform="translate(${offset} ${offset}) scale(${markPercent / 100})">${markSvg}</g>
	</svg>`;
}

function writeImage(name: string, svg: string, pixelWidth: number): void {
	const renderer = new Resvg(svg, {
		fitTo: { mode: 'width', value: pixelWidth },
		font: { loadSystemFonts: false, fontFiles: FONT_FILES },
	});
	const outputPath = path.join(ASSETS_DIRECTORY, 'images', `${name}.png`);
	writeFileSync(outputPath, renderer.render().asPng());
	console.log(`Wrote ${path.relative(process.cwd(), outputPath)}`);
}

function readSvg(name: string): string {
	return readFileSync(path.join(ASSETS_DIRECTORY, `${name}.svg`), 'utf8');
}

const markSvg = readSvg('mark');
for (const image of IMAGES) writeImage(image.name, composeSvg(markSvg, image), image.pixelSize);
writeImage('widget-preview', readSvg('widget-preview'), 960);
