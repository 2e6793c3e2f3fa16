import { themes } from './palettes';

/** Returns the channels of `#RRGGBB` or `#RRGGBBAA`, from 0 to 1. */
function parseColor(color: string) {
  return color.match(/\w\w/g)!.map(digits => parseInt(digits, 16) / 255);
}

function blendColors(foreground: string, background: string) {
  const channels = parseColor(foreground);
  const alpha = channels[3];
  return parseColor(background).map(
    (channel, index) => channel * (1 - alpha) + channels[index] * alpha,
  );
}

function getLuminance(channels: number[]) {
  const [red, green, blue] = channels.map(channel => {
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(text: string, surface: number[]) {
  const luminances = [parseColor(text), surface].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.values(themes))('the $name theme', ({ colors }) => {
  test.each([
    'text',
    'mutedText',
    'accent',
    'success',
    'danger',
    'warning',
  ] as const)('%s has 4.5:1 contrast on every surface', name => {
    for (const surface of [
      colors.background,
      colors.card,
      colors.page,
      colors.field,
    ]) {
      expect(
        getContrast(colors[name], parseColor(surface)),
      ).toBeGreaterThanOrEqual(4.5);
    }
  });

  test('accent has 4.5:1 contrast on a selected surface', () => {
    for (const surface of [colors.background, colors.card]) {
      const selectedSurface = blendColors(colors.accentTint, surface);
      expect(
        getContrast(colors.accent, selectedSurface),
      ).toBeGreaterThanOrEqual(4.5);
    }
  });

  test('onAccent has 4.5:1 contrast on accent', () => {
    expect(
      getContrast(colors.onAccent, parseColor(colors.accent)),
    ).toBeGreaterThanOrEqual(4.5);
  });
});
