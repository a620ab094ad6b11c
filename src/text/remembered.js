/** Makes `compute(object, ...rest)` run once for each object, which must not change afterwards. */
export function remembered(compute) {
  const results = new WeakMap();
  return (object, ...rest) => {
    if (!results.has(object)) results.set(object, compute(object, ...rest));
    return results.get(object);
  };
}
