import { type Excerpt, rewrite, trim } from '../excerpt';
import type { MentionFinder } from '../mentions/find-mentions';
import { hasWords } from '../patterns';
import type { Message } from '../wrapping/message';
import { joinHardWraps, markedLines } from './lines';
import type { Line, Role, Segment } from './segment';
import { sentencesOf } from './sentences';
import { withTablesRead } from './tables';

const WIDE_SPACE = /\s{2,}|\t/g;

function segmentsOf(line: Line, message: Message): Segment[] {
  const { excerpt, role } = line;
  if (role === 'aside' || role === 'row') return [{ excerpt, role, line, message }];
  const spaced = rewrite(excerpt, WIDE_SPACE, () => ' ');
  const sentences = role === 'subject' ? [spaced] : sentencesOf(spaced);
  return sentences.map((sentence, index) => ({
    excerpt: sentence,
    role: index === 0 ? role : 'sentence',
    line,
    message,
  }));
}

/** Stage 2. Cuts a message into sentences, list entries and table rows. */
export function findStructure(message: Message, findMentions: MentionFinder): Segment[] {
  const outsideBody = (excerpts: Excerpt[], role: Role): Line[] =>
    excerpts.map((excerpt) => ({ excerpt: trim(excerpt), role, indent: 0, paragraph: -1 }));
  const lines = [
    ...outsideBody(message.wrapping, 'aside'),
    ...outsideBody(message.subject ? [message.subject] : [], 'subject'),
    ...joinHardWraps(withTablesRead(markedLines(message.lines), findMentions)),
  ];
  const segments: Segment[] = [];
  for (const line of lines) {
    if (hasWords(line.excerpt.text)) for (const segment of segmentsOf(line, message)) segments.push(segment);
  }
  return segments;
}
