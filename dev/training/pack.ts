import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { CARRY, FIRST_CODE, type Packed } from '@/core/reading/learned/packing';

const spelled = (value: number): string =>
  String.fromCharCode(FIRST_CODE + CARRY).repeat(Math.floor(value / CARRY)) +
  String.fromCharCode(FIRST_CODE + (value % CARRY));

export function pack(table: Int8Array): Packed {
  let [gaps, values, last] = ['', '', -1];
  table.forEach((weight, slot) => {
    if (weight === 0) return;
    gaps += spelled(slot - last - 1);
    values += spelled(weight < 0 ? -2 * weight - 1 : 2 * weight);
    last = slot;
  });
  return [gaps, values];
}

export function saveWeights(weights: Record<string, Int8Array>, folder = 'core/reading/learned'): void {
  const packed = Object.fromEntries(Object.entries(weights).map(([ranker, table]) => [ranker, pack(table)]));
  writeFileSync(join(__dirname, '../..', folder, 'weights.json'), `${JSON.stringify(packed, null, 1)}\n`);
}
