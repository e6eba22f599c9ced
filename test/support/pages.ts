/**
 * Text boxes from a page drawn in characters. Two or more spaces part boxes, and each `#` before one makes it half as
 * large again.
 */
export function drawnPage(drawing: string) {
  let top = 0;
  return drawing.split('\n').flatMap((line) => {
    const boxes = [...line.matchAll(/(#*)(\S+(?: \S+)*)/g)].map(({ 1: marks, 2: text, index }) => {
      const size = 20 + 10 * marks.length;
      const [left, right] = [10 * index, 10 * (index + text.length)];
      const frame = { left: left / 1000, top: top / 1000, width: (right - left) / 1000, height: size / 1000 };
      return { text, unclear: [], frame, size, left, right, top, bottom: top + size };
    });
    top += Math.max(20, ...boxes.map(({ size }) => size)) + 6;
    return boxes;
  });
}
