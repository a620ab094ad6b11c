/** Makes `compute(object)` run once for each object, which must not change afterwards. */
export function remembered(compute) {
  const results = new WeakMap();
  return (object) => {
    if (!results.has(object)) results.set(object, compute(object));
    return results.get(object);
  };
}
