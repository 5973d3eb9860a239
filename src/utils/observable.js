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

/** Joins two observables of arrays. Its value keeps its identity until either of them changes. */
export function concatenateObservables(first, second) {
  const readItems = () => [...first.getValue(), ...second.getValue()];
  const { getValue, setValue, subscribe } = createObservable(readItems());
  for (const source of [first, second]) source.subscribe(() => setValue(readItems()));
  return { getValue, subscribe };
}
