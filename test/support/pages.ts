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

/** A page as the reader takes it. A bar parts two cells, and each `#` before a line makes it half as large again. */
export function printedPage(...rows: string[]) {
  const page = { text: '', lines: [] };
  for (const [, marks, words, end] of `${rows.join('\n')}\n`.matchAll(/(#*)([^|\n]*)([|\n])/g)) {
    const start = page.text.length;
    if (words)
      page.lines.push({
        start,
        end: start + words.length,
        size: 1 + marks.length / 2,
        sheet: 0,
        box: null,
        unclear: [],
      });
    page.text += words + end.replace('|', '\t');
  }
  return { ...page, text: page.text.slice(0, -1) };
}
