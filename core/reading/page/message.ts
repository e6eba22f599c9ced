import type { TextSpan } from '../../model/reading';
import type { Excerpt } from '../text/excerpt';

/** One person's words, freed from their wrapping. A paste with no wrapping is a single note. */
export interface Message {
  medium: 'note' | 'chat' | 'mail';
  lines: Excerpt[];
  /** Its headers, stamps and the like, which give no item. */
  wrapping: Excerpt[];
  /** When it was sent, as written. */
  stamp?: string;
  sender?: string;
  subject?: Excerpt;
  signature?: TextSpan;
  /** An older mail that a reply quotes. */
  quoted?: boolean;
}

export function emptyMessage(medium: Message['medium'], details: Partial<Message> = {}): Message {
  return { medium, lines: [], wrapping: [], ...details };
}

export function hasBody({ lines }: Message): boolean {
  return lines.some(({ text }) => text.trim() !== '');
}
