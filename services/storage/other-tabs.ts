export type WriteListener = (key: string, value: string) => void;

/** A phone runs one copy of the app, so nothing else writes. */
export function onWriteByOtherTab(_listener: WriteListener): () => void {
  return () => undefined;
}
