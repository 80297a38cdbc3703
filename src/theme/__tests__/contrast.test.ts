import { applyOpacity, type ColorName, getLaneColor, getPodiumTint, PALETTES } from '../colors';

const MIN_CONTRAST_RATIO = 4.5;
const TEXT_COLORS: ColorName[] = ['textPrimary', 'textSecondary', 'accentText', 'success', 'info', 'danger'];

function parseChannels(hexColor: string): number[] {
  return (hexColor.match(/[0-9a-f]{2}/gi) ?? []).map((channel) => parseInt(channel, 16) / 255);
}

/** WCAG 2 relative luminance of `hexColor`, composited on `baseColor` if it has an alpha channel. */
function getLuminance(hexColor: string, baseColor = hexColor): number {
  const channels = parseChannels(hexColor);
  const baseChannels = parseChannels(baseColor);
  const alpha = channels[3] ?? 1;
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const value = (channels[index] ?? 0) * alpha + (baseChannels[index] ?? 0) * (1 - alpha);
    return luminance + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrastRatio(textColor: string, backgroundColor: string, baseColor?: string): number {
  const luminances = [getLuminance(textColor), getLuminance(backgroundColor, baseColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTES))('the %s palette', (_scheme, colors) => {
  it.each(TEXT_COLORS)('has legible %s text on every surface', (colorName) => {
    const ratios = [colors.background, colors.surface, colors.surfaceRaised].map((surface) =>
      getContrastRatio(colors[colorName], surface),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  it.each(['textSecondary', 'info', 'success'] as const)('has a legible %s status badge', (colorName) => {
    const ratio = getContrastRatio(
      colors[colorName],
      applyOpacity(colors[colorName], 0.13),
      colors.background,
    );

    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  it.each([1, 2, 3])('has legible gaps and times on the podium tint of rank %i', (rank) => {
    const ratios = [colors.textSecondary, colors.accentText].map((textColor) =>
      getContrastRatio(textColor, getPodiumTint(rank) ?? '', colors.surface),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});

it.each([1, 2, 3, 4, 5, 6, 7, 8])('has a legible number on the colour of lane %i', (lane) => {
  expect(getContrastRatio(PALETTES.dark.onAccent, getLaneColor(lane))).toBeGreaterThanOrEqual(
    MIN_CONTRAST_RATIO,
  );
});
