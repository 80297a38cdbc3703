const ACCENT_COLORS = { accentFill: '#F5C23E', onAccent: '#161204' };

const DARK_COLORS = {
  background: '#0C0B0A',
  surface: '#181511',
  surfaceRaised: '#252017',
  border: '#3A3220',
  textPrimary: '#F7F1E1',
  textSecondary: '#B3A68A',
  accentText: '#F5C23E',
  success: '#5CC48B',
  info: '#6CB2FF',
  danger: '#FF6B5E',
  ...ACCENT_COLORS,
};

export type Colors = typeof DARK_COLORS;
export type ColorName = keyof Colors;
export type ColorScheme = 'dark' | 'light';

const LIGHT_COLORS: Colors = {
  background: '#FAF6EC',
  surface: '#FFFFFF',
  surfaceRaised: '#F1E9D6',
  border: '#E0D3B2',
  textPrimary: '#211C12',
  textSecondary: '#655940',
  accentText: '#855A00',
  success: '#1B7044',
  info: '#1C5FB0',
  danger: '#B92B20',
  ...ACCENT_COLORS,
};

export const PALETTES: Record<ColorScheme, Colors> = { dark: DARK_COLORS, light: LIGHT_COLORS };

/** Colours on and around video, which are the same in both schemes. */
export const VIDEO_COLORS = {
  letterbox: '#000000',
  controlBackground: '#0C0B0AE6',
  record: '#FF453A',
  recordRing: '#FFFFFF',
};

/** A translucent band with a dark edge and a hairline centre, legible on any track or pool. */
export const FINISH_LINE_COLORS = { band: '#F5C23E99', edge: '#16120466', center: '#FFFFFF' };

export const BACKDROP_COLOR = '#000000A6';

const LANE_COLORS = ['#FF7A6B', '#FFA94D', '#F5E05A', '#6FDC8C', '#45D4D4', '#6CB2FF', '#B69CFF', '#FF8FCB'];
const PODIUM_COLORS = ['#F5C23E', '#C3C9D3', '#CE9361'];
const PODIUM_OPACITY = 0.13;

/** `hexColor` is `#RRGGBB`; `opacity` is 0..1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

/** In the light scheme a lane colour is only a fill, under `onAccent` text. */
export function getLaneColor(lane: number): string {
  const color = LANE_COLORS[lane - 1];
  if (!color) throw new RangeError(`lane ${lane} is outside 1..${LANE_COLORS.length}`);
  return color;
}

/** The row tint for ranks 1 to 3. */
export function getPodiumTint(rank: number | undefined): string | undefined {
  const color = rank === undefined ? undefined : PODIUM_COLORS[rank - 1];
  return color && applyOpacity(color, PODIUM_OPACITY);
}
