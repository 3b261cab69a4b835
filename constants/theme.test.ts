import Color from 'color';
import { darkColors, heroColors, lightColors, TONES } from './theme';

const TEXT_PAIRS = [
  ...TONES.map((tone) => [`${tone}Text`, `${tone}Fill`]),
  ...['text', 'muted', 'primaryText', 'dangerText'].flatMap((text) =>
    ['page', 'card', 'flaggedCard', 'receiptCard'].map((surface) => [text, surface]),
  ),
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
];

test.each(Object.entries({ lightColors, darkColors, heroColors }))(
  '%s keeps text contrast at 4.5 or above',
  (_name, colors) => {
    const failingPairs = TEXT_PAIRS.filter(
      ([text, surface]) => Color(colors[text]).contrast(Color(colors[surface])) < 4.5,
    );
    expect(failingPairs).toEqual([]);
  },
);
