/** Returns the pattern of the accessible names that begin with `prefix`, itself a pattern. */
export function matchPrefix(prefix: string): RegExp {
  return new RegExp(`^${prefix}`);
}
