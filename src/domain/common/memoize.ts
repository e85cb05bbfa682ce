/** Caches the result of `compute` for each argument, for as long as the returned function lives. */
export function memoize<Argument, Value>(
  compute: (argument: Argument) => Value,
): (argument: Argument) => Value {
  const cache = new Map<Argument, Value>();
  return argument => {
    let value = cache.get(argument);
    if (value === undefined) {
      value = compute(argument);
      cache.set(argument, value);
    }
    return value;
  };
}
