import { incidentLooks } from '@lib/theme/incidentLooks';
import { TONES, fills, palettes } from '@lib/theme/tokens';

const channels = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16) / 255);
const tinted = (ink, ground) => ground.map((value, index) => value * 0.88 + ink[index] * 0.12);

function luminance(color) {
  const [r, g, b] = color.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}

const contrast = (a, b) => Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a));

test.each(Object.values(palettes))('all $scheme text passes WCAG AA', (palette) => {
  const inks = [
    ...TONES.map((tone) => palette[tone]),
    ...Object.values(incidentLooks).map((look) => look[palette.scheme]),
  ];
  const [background, surface, raised] = [palette.background, palette.surface, palette.raised].map(channels);
  for (const ink of inks.map(channels)) {
    for (const ground of [background, surface, raised, tinted(ink, background), tinted(ink, surface)]) {
      expect(contrast(ink, ground)).toBeGreaterThanOrEqual(4.5);
    }
  }
});

test('white passes WCAG AA on every fill', () => {
  for (const fill of [
    fills.primary,
    fills.danger,
    fills.success,
    ...Object.values(incidentLooks).map((look) => look.fill),
  ]) {
    expect(contrast(channels(fills.onFill), channels(fill))).toBeGreaterThanOrEqual(4.5);
  }
});
