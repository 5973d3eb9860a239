/** Settles like `promise`, or resolves with null after `timeoutMilliseconds`. */
export function raceWithTimeout(promise, timeoutMilliseconds) {
  let timeoutId;
  const timeoutPromise = new Promise((resolve) => {
    timeoutId = setTimeout(() => resolve(null), timeoutMilliseconds);
  });
  return Promise.race([promise, timeoutPromise]).finally(() => clearTimeout(timeoutId));
}
