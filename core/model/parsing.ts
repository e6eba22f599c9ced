/** For a parser that can say "malformed" only by throwing. Its error would quote the input, so it goes no further. */
export function unlessMalformed<T>(parse: () => T): T | undefined {
  try {
    return parse();
    // eslint-disable-next-line no-restricted-syntax -- Here the error is the answer.
  } catch {
    return undefined;
  }
}

export const parseJson = (text: string): unknown => unlessMalformed(() => JSON.parse(text));
