import { hex as getContrastRatio } from 'wcag-contrast';
import { BRAND_COLORS, navyColors } from './colors';
import { diagramPalettes } from './diagramPalette';
import { THEMES } from './theme';

function listIllegiblePairs(textColors: string[], fills: string[]) {
  return textColors
    .flatMap((text) => fills.map((fill) => ({ text, fill })))
    .filter(({ text, fill }) => getContrastRatio(text, fill) < 4.5);
}

describe.each(['light', 'dark'])('the %s theme has a contrast of 4.5', (themeName) => {
  const { colors, tones } = THEMES[themeName];

  it('for text on every surface', () => {
    const textColors = [
      colors.textPrimary,
      colors.textSecondary,
      colors.link,
      colors.accentText,
      colors.danger,
    ];

    expect(
      listIllegiblePairs(textColors, [
        colors.background,
        colors.surface,
        colors.surfaceVariant,
        colors.accentSoft,
      ]),
    ).toEqual([]);
  });

  it('for each tone on its fill and on a card', () => {
    expect(
      Object.values(tones).flatMap(({ text, fill }) =>
        listIllegiblePairs([text], [fill, colors.surface]),
      ),
    ).toEqual([]);
  });

  it('for button labels', () => {
    expect([
      ...listIllegiblePairs([colors.onAccent], [colors.accent]),
      ...listIllegiblePairs([colors.onStrong], [colors.strong]),
      ...listIllegiblePairs([colors.onInverse], [colors.inverse, colors.danger]),
    ]).toEqual([]);
  });

  it('for diagram labels', () => {
    const { ink, muted, green, red, amber, blue, purple, paper, panel } =
      diagramPalettes[themeName];

    expect(
      listIllegiblePairs([ink, muted, green, red, amber, blue, purple], [paper, panel]),
    ).toEqual([]);
  });
});

it('has a contrast of 4.5 for text on the lightest circle of a hero', () => {
  expect(
    listIllegiblePairs(
      [navyColors.textPrimary, navyColors.textSecondary, navyColors.accentText],
      [BRAND_COLORS.ringInner],
    ),
  ).toEqual([]);
});
