export type WriteListener = (key: string, value: string, isRewrite: boolean) => void;

/** A phone runs one copy of the app, so nothing else writes. */
export function onWriteByOtherTab(_listener: WriteListener): () => void {
  return () => undefined;
}
