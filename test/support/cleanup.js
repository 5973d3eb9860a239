const cleanupCallbacks = [];

/** Runs `callback` after the current test. Callbacks run in reverse order of registration. */
export function addCleanup(callback) {
  cleanupCallbacks.push(callback);
}

afterEach(async () => {
  for (const callback of cleanupCallbacks.splice(0).reverse()) await callback();
});
