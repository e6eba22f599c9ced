import { PALETTES } from './theme';

function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

const PAIRS = [
  ...['text', 'muted', 'tint'].flatMap((ink) =>
    ['desk', 'page', 'field', 'highlight', 'tintWash', 'warningWash', 'dangerWash'].map((ground) => [ink, ground]),
  ),
  ...['done', 'warning', 'danger'].flatMap((ink) => [
    [ink, 'page'],
    [ink, `${ink}Wash`],
  ]),
  ['onTint', 'tint'],
  ['onSnackbar', 'snackbar'],
  ['snackbarAction', 'snackbar'],
];

test.each(Object.entries(PALETTES))('%s text keeps a contrast of 4.5', (_, colors) => {
  const faint = PAIRS.filter((pair) => {
    const [darker, lighter] = pair.map((name) => luminance(colors[name])).sort((left, right) => left - right);
    return lighter / darker < 4.5;
  });
  expect(faint).toEqual([]);
});
