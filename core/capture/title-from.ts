import { LIMITS } from '../model/limits';
import { capitalised, oneLine, shorten } from '../model/text';

/** Some of a message's words as a title, without the bullets and punctuation around them. */
export function titleFrom(words: string): string {
  const line = shorten(oneLine(words), LIMITS.titleChars);
  const trimmed = line.replace(/^[^\p{L}\p{N}£$€]+|[^\p{L}\p{M}\p{N})%…]+$/gu, '');
  const title = (trimmed.includes('(') ? trimmed : trimmed.replace(/\)+$/, '')) || line || 'Untitled';
  return shorten(capitalised(title), LIMITS.titleChars);
}
