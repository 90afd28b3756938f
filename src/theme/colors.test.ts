import {DARK_THEME, FIXED_COLORS, GRADIENTS, LIGHT_THEME} from '.';

const TONES = ['brand', 'alarm', 'warning', 'ok', 'neutral'];

function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast([text, background]) {
  const luminances = [getLuminance(text), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listPairs(texts, backgrounds) {
  return texts.flatMap(text =>
    backgrounds.map(background => [text, background]),
  );
}

it.each([LIGHT_THEME, DARK_THEME])(
  'keeps a text contrast of 4.5 when isDark is $isDark',
  ({colors, pageGradient}) => {
    const pageColors = pageGradient.map(([, color]) => color);
    const pairs = [
      ...listPairs(
        [colors.text, colors.textSecondary, colors.brand],
        [
          ...pageColors,
          colors.surface,
          colors.inputFill,
          ...TONES.map(tone => colors[`${tone}Fill`]),
        ],
      ),
      ...listPairs(
        [...TONES, 'orderMarker', 'bearingMarker'].map(name => colors[name]),
        [colors.surface],
      ),
      ...TONES.map(tone => [colors[tone], colors[`${tone}Fill`]]),
      [colors.onBrand, colors.brand],
      ...listPairs(
        [FIXED_COLORS.onGradient],
        GRADIENTS.hero.map(([, color]) => color),
      ),
    ];

    expect(pairs.filter(pair => getContrast(pair) < 4.5)).toEqual([]);
  },
);
