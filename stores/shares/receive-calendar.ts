import { LIMITS } from '@/core/model/limits';
import { newShare, type Share, type ShareRefusal } from '@/core/shares/share';
import { newId } from '@/services/ids';
import { logError } from '@/services/log';
import type { ArrivingFile } from '@/services/shares/arrival';
import { openFile } from '@/services/shares/open-file';
import { loadCalendarFiles } from '../calendars/calendar-files';
import { readingContext } from '../clock-store';

const MAX_PARTS = 20;

/** Mail apps often lose a file's type, and Android its name. */
export function isCalendarFile({ mimeType, name }: ArrivingFile): boolean {
  return /^(text\/(x-v)?calendar|application\/ics)/.test(mimeType ?? '') || /\.(ics|ical)$/i.test(name ?? '');
}

async function splitFile(uri: string): Promise<{ parts: string[]; leftOut: number } | ShareRefusal> {
  try {
    const [file, { splitCalendar }] = await Promise.all([openFile(uri), loadCalendarFiles()]);
    if (file.size > LIMITS.uploadBytes) return 'file-too-large';
    const split = splitCalendar(await file.text(), readingContext());
    return !split.ok ? split.limit : split.parts.length > MAX_PARTS ? 'too-many-items' : split;
  } catch (error) {
    logError('opening a calendar file', error);
    return 'file-missing';
  }
}

/** A calendar file as shared texts, which are read on the device. A large one is several, the soonest on top. */
export async function calendarShares(
  { uri, name }: ArrivingFile,
  textShare: (text: string) => Share,
): Promise<Share[]> {
  const [split, receivedAt] = [await splitFile(uri), Date.now()];
  if (typeof split === 'string') return [newShare({ id: newId(), receivedAt, kind: 'text', name, refusal: split })];
  const { parts, leftOut } = split;
  return parts.map((text, index) => ({
    ...textShare(text),
    name: parts.length > 1 ? `${name ?? 'Calendar file'}, part ${index + 1} of ${parts.length}` : name,
    receivedAt: receivedAt - index,
    leftOut: index === 0 ? leftOut : 0,
  }));
}
