/** A value with change listeners, in the shape that `useSyncExternalStore` takes. */
export function createObservable(initialValue) {
  let value = initialValue;
  const listeners = new Set();

  return {
    getValue: () => value,
    setValue(nextValue) {
      if (Object.is(nextValue, value)) return;
      value = nextValue;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
