import { COLOR_SCHEMES, type ColorName } from '@/constants/theme';

const TEXT_ON_BACKGROUND: [ColorName, ColorName][] = [
  ['text', 'page'],
  ['secondary', 'page'],
  ['secondary', 'surface'],
  ['secondary', 'divider'],
  ['primary', 'page'],
  ['onFill', 'fill'],
  ['onFillSecondary', 'fill'],
  ['neutral', 'neutralContainer'],
  ['primary', 'primaryContainer'],
  ['success', 'successContainer'],
  ['warning', 'warningContainer'],
  ['danger', 'dangerContainer'],
];

// WCAG's relative luminance.
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(Object.entries(COLOR_SCHEMES))('the %s scheme', (_, colors) => {
  it.each(TEXT_ON_BACKGROUND)('shows %s on %s with a contrast of 4.5', (text, background) => {
    const luminances = [colors[text], colors[background]].map(getLuminance);

    const contrast = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);

    expect(contrast).toBeGreaterThanOrEqual(4.5);
  });
});
