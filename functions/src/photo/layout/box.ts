import { type Frame, frameAround } from '@/core/model/page';
import { best, median } from '../numbers';

/** Words that the OCR was unsure of, and what else they could say. */
export interface UnclearWords {
  words: string;
  other: string | null;
}

/** A run of text on a level page. Units are arbitrary, and y grows downwards. */
export interface TextBox {
  text: string;
  unclear: UnclearWords[];
  /** Where it is in the picture, which may be askew. */
  frame: Frame;
  turn?: number;
  /** The height of one of its lines. */
  size: number;
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const centreX = ({ left, right }: TextBox): number => (left + right) / 2;
export const centreY = ({ top, bottom }: TextBox): number => (top + bottom) / 2;
export const widthOf = ({ left, right }: TextBox): number => right - left;
export const textOf = (boxes: TextBox[]): string => boxes.map(({ text }) => text).join(' ');
export const usualSize = (boxes: TextBox[]): number => median(boxes.map(({ size }) => size));

export const overlapAcross = (a: TextBox, b: TextBox): number => Math.min(a.right, b.right) - Math.max(a.left, b.left);

export function inOneColumn(a: TextBox, b: TextBox): boolean {
  return overlapAcross(a, b) > 0.4 * Math.min(widthOf(a), widthOf(b));
}

export function inOneRow(a: TextBox, b: TextBox): boolean {
  return Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 0.55 * Math.min(a.size, b.size);
}

/** Set flush left, flush right or centred on one another. */
export function isInLine(a: TextBox, b: TextBox): boolean {
  const offsets = [a.left - b.left, a.right - b.right, centreX(a) - centreX(b)];
  return Math.min(...offsets.map(Math.abs)) < a.size / 2;
}

export function ofOneSize(a: TextBox, b: TextBox, tolerance = 1.4): boolean {
  return Math.max(a.size, b.size) < tolerance * Math.min(a.size, b.size);
}

/** The white space between two boxes, in lines. */
export function gapBelow(upper: TextBox, lower: TextBox): number {
  return (2 * (lower.top - upper.bottom)) / (upper.size + lower.size);
}

export function gapBeside(first: TextBox, second: TextBox): number {
  return (second.left - first.right) / Math.min(first.size, second.size);
}

export function merge(boxes: TextBox[], text = textOf(boxes)): TextBox {
  const longest = best(boxes, (box) => box.text.length);
  return {
    text,
    turn: longest?.turn,
    unclear: boxes.flatMap(({ unclear }) => unclear),
    frame: frameAround(boxes.map(({ frame }) => frame)),
    size: longest?.size ?? 0,
    left: Math.min(...boxes.map(({ left }) => left)),
    top: Math.min(...boxes.map(({ top }) => top)),
    right: Math.max(...boxes.map(({ right }) => right)),
    bottom: Math.max(...boxes.map(({ bottom }) => bottom)),
  };
}
