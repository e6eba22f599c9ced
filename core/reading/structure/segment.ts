import type { Excerpt } from '../excerpt';
import type { Message } from '../wrapping/message';

/** `entry` opens a bulleted or numbered line; `aside` is wrapping or a ticked line, and is never read. */
export type Role = 'sentence' | 'entry' | 'row' | 'title' | 'subject' | 'aside';

export interface Line {
  excerpt: Excerpt;
  role: Role;
  indent: number;
  /** Lines with no blank line between them share a paragraph. */
  paragraph: number;
}

/** A sentence, list entry or table row. */
export interface Segment {
  excerpt: Excerpt;
  role: Role;
  line: Line;
  message: Message;
}
