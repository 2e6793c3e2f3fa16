import { themes } from './palettes';

function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map(start => {
    const channel = parseInt(color.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first: string, second: string) {
  const luminances = [first, second].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.values(themes))('the $name theme', ({ colors }) => {
  test.each(['text', 'mutedText', 'accent', 'danger', 'warning'] as const)(
    '%s has 4.5:1 contrast on every surface',
    name => {
      for (const surface of [
        colors.background,
        colors.card,
        colors.page,
        colors.field,
      ]) {
        expect(getContrast(colors[name], surface)).toBeGreaterThanOrEqual(4.5);
      }
    },
  );

  test('onAccent has 4.5:1 contrast on accent', () => {
    expect(getContrast(colors.onAccent, colors.accent)).toBeGreaterThanOrEqual(
      4.5,
    );
  });
});
