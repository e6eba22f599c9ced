/** Weights that are not 0: the gaps between them in one string, and their values in another. */
export type Packed = string[];

export const FIRST_CODE = 35;
/** A character with this value adds to the next. */
export const CARRY = 91;

function forEachNumber(text: string, take: (value: number) => void): void {
  let sum = 0;
  for (let index = 0; index < text.length; index++) {
    const value = text.charCodeAt(index) - FIRST_CODE;
    sum += value;
    if (value === CARRY) continue;
    take(sum);
    sum = 0;
  }
}

export function unpackTable([gaps = '', values = '']: Packed, bits: number): Int8Array {
  const table = new Int8Array(2 ** bits);
  const weights: number[] = [];
  let [slot, index] = [-1, 0];
  forEachNumber(values, (value) => weights.push(value % 2 ? -(value + 1) / 2 : value / 2));
  forEachNumber(gaps, (gap) => (table[(slot += gap + 1)] = weights[index++] ?? 0));
  return table;
}
