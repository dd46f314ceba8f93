/** Returns a function that shares one result of `load`, and calls it again after a rejection. */
export function memoizeAsync(load) {
  let promise = null;
  return () => {
    promise ??= load().catch((error) => {
      promise = null;
      throw error;
    });
    return promise;
  };
}
