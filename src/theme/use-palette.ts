import { createContext, use } from 'react';

import { PALETTES, type Palette } from './palette';

/** A context, so that hundreds of icons share one subscription to the color scheme. */
export const PaletteContext = createContext(PALETTES.light);

/** For props that take a color value. Views and text use the Tailwind classes instead. */
export function usePalette(): Palette {
	return use(PaletteContext);
}
