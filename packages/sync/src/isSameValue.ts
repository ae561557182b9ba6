function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Deep equality of JSON values. A null field equals an absent one, as it does on the server. */
export function isSameValue(left: unknown, right: unknown): boolean {
  if (!isObject(left) || !isObject(right)) return (left ?? null) === (right ?? null);
  if (Array.isArray(left) && left.length !== right.length) return false;
  return (
    Object.keys(left).every((key) => isSameValue(left[key], right[key])) &&
    Object.keys(right).every((key) => key in left || right[key] == null)
  );
}
