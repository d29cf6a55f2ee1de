import { COLORS, TONES } from './colors';

const TEXT_PAIRS = [
  ...['textStrong', 'textBody', 'textSecondary', 'accent', 'danger'].flatMap((foreground) =>
    ['page', 'card', 'inset'].map((background) => ({ foreground, background })),
  ),
  ...Object.values(TONES),
  ...['accentFill', 'dangerFill', 'toastFill'].map((background) => ({
    foreground: 'onFill',
    background,
  })),
  { foreground: 'toastAction', background: 'toastFill' },
];

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function getLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map((channel) => parseInt(channel, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(COLORS))('%s scheme', (_scheme, colors) => {
  it.each(TEXT_PAIRS)(
    'gives $foreground on $background a contrast of 4.5',
    ({ foreground, background }) => {
      expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
    },
  );
});
