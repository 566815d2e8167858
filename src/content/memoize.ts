/** Returns a getter that calls `compute` on first use only. */
export function memoize<Value>(compute: () => Value): () => Value {
  let cache: { value: Value } | undefined;
  return () => (cache ??= { value: compute() }).value;
}
