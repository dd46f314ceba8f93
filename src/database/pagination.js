/**
 * Calls `handlePage` with each page of track points in time order, and returns to the event
 * loop between pages so that taps and fixes are never held up by a long track.
 *
 * @param {(afterT: number) => Promise<{ t: number }[]>} readPage
 */
export async function forEachTrackPage(readPage, handlePage) {
  let points = await readPage(Number.MIN_SAFE_INTEGER);
  while (points.length > 0) {
    handlePage(points);
    await yieldToEventLoop();
    points = await readPage(points.at(-1).t);
  }
}

export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
