import fc from 'fast-check';
import { columnsOf, rowsOf, topDown } from '../layout/arrange';
import { textOf } from '../layout/box';
import { straighten } from './straighten';

const within = (limit) => fc.integer({ min: -100, max: 100 }).map((percent) => (limit * percent) / 100);

test('a table photographed from an angle gets its rows and columns back', () => {
  fc.assert(
    fc.property(within(0.0002), within(0.0002), within(0.12), (tiltX, tiltY, shear) => {
      const project = (x, y) => [x + shear * y, y].map((value) => value / (1 + tiltX * x + tiltY * y));
      const lines = [0, 1, 2, 3, 4, 5].flatMap((row) =>
        [...'abcde'].map((letter, column) => {
          const [[x1, y1], [x2, y2]] = [0, 170].map((along) => project(220 * column - 520 + along, 110 * row - 275));
          const angle = Math.atan2(y2 - y1, x2 - x1) + 0.001;
          return { text: letter + row, x: (x1 + x2) / 2, y: (y1 + y2) / 2, length: x2 - x1, height: 30, angle };
        }),
      );
      const boxes = straighten(lines);
      expect(textOf(rowsOf(boxes)[5])).toBe('a5 b5 c5 d5 e5');
      expect(textOf(topDown(columnsOf(boxes)[4]))).toBe('e0 e1 e2 e3 e4 e5');
    }),
    { seed: 4, numRuns: 15 },
  );
});
