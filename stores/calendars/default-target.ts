export function defaultTargetCalendarId(): string | null {
  return null;
}
