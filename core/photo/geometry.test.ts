import { lineNear, outlineOf } from './outlines';
import { inPicture, moved, showing } from './viewpoint';

const picture = { width: 1000, height: 2000 };
const scene = { picture, stage: { width: 400, height: 300 } };
const near = (values) =>
  Object.fromEntries(Object.entries(values).map(([name, value]) => [name, expect.closeTo(value)]));

/** Ten letters, 400 by 20 pixels, centred at 500 and `y`. */
function lineAt(y, turn) {
  const [cos, sin] = [Math.cos, Math.sin].map((of) => Math.abs(of((turn * Math.PI) / 180)));
  const [width, height] = [(400 * cos + 20 * sin) / 1000, (400 * sin + 20 * cos) / 2000];
  return { start: 0, end: 10, turn, box: { left: 0.5 - width / 2, top: y / 2000 - height / 2, width, height } };
}

test.each([0, 12, -30, 90, 178])('the outline of a line turned by %d degrees hugs it', (turn) => {
  expect(outlineOf(lineAt(1000, turn), picture)).toEqual(near({ x: 500, y: 1000, width: 410, height: 20, turn }));
});

test('the first words of an upside-down line are at its right', () => {
  expect(outlineOf(lineAt(1000, 180), picture, { start: 0, end: 5 })).toMatchObject(near({ x: 600, width: 210 }));
});

test('a tap finds the slanting line under it, though their boxes overlap, and nothing out of reach', () => {
  const lines = [lineAt(1000, 10), lineAt(1030, 10)];
  expect(lineNear(lines, picture, { x: 670, y: 1030 }, 22)).toBe(lines[0]);
  expect(lineNear(lines, picture, { x: 500, y: 1100 }, 22)).toBeUndefined();
});

test('a pinch keeps the same spot under the fingers', () => {
  const view = showing({ left: 0.3, top: 0.5, width: 0.4, height: 0.1 }, scene);
  expect(inPicture(view, { x: 200, y: 150 })).toEqual(near({ x: 500, y: 1100 }));
  const [from, to] = [
    { x: 100, y: 100 },
    { x: 130, y: 90 },
  ];
  expect(inPicture(moved(view, scene, from, to, 1.5), to)).toEqual(near(inPicture(view, from)));
});

test('a picture can be neither shrunk nor dragged out of sight', () => {
  const view = { x: 0, y: 0, scale: 1 };
  expect(moved(view, scene, { x: 0, y: 0 }, { x: 900, y: 900 })).toEqual(view);
  expect(moved(view, scene, { x: 0, y: 0 }, { x: 0, y: 0 }, 0.01)).toEqual({ x: 125, y: 0, scale: 0.15 });
});
