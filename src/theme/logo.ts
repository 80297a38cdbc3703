import { PALETTES } from './colors';

/** In a 36 × 36 view box: a frame's corners, the finish line, and two lanes that approach it. */
const GLYPH_PATH =
  'M7 13v-3a3 3 0 0 1 3-3h3M23 7h3a3 3 0 0 1 3 3v3M29 23v3a3 3 0 0 1-3 3h-3M13 29h-3a3 3 0 0 1-3-3v-3M21.5 12v12M12.5 15.5h5M11 20.5h5';

export const LOGO_GLYPH_SVG = `<path d="${GLYPH_PATH}" fill="none" stroke="${PALETTES.dark.onAccent}" stroke-width="2.3" stroke-linecap="round"/>`;

/** The one drawing behind the app's header, the report and the icons. */
export const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 36 36"><rect width="36" height="36" rx="10" fill="${PALETTES.dark.accentFill}"/>${LOGO_GLYPH_SVG}</svg>`;
