/** JSON with its keys in order, since Firestore returns them in any. */
export function canonicalJson(value: unknown): string {
  return JSON.stringify(value, (_, inner: unknown) =>
    inner && typeof inner === 'object' && !Array.isArray(inner)
      ? Object.fromEntries(Object.entries(inner).sort(([left], [right]) => (left < right ? -1 : 1)))
      : inner,
  );
}

export function isSameValue(left: unknown, right: unknown): boolean {
  return left === right || (typeof left === 'object' && canonicalJson(left) === canonicalJson(right));
}

/** The fields of `after` that differ. Saving only those keeps what changed elsewhere in the meantime. */
export function changedFields<T extends object>(before: T, after: T): Partial<T> {
  const changed = Object.entries(after).filter(([key, value]) => !isSameValue(value, before[key as keyof T]));
  return Object.fromEntries(changed) as Partial<T>;
}
