import { yieldToEventLoop } from '../database';
import { BEFORE_ALL_EVENTS_T } from '../tripmeter';
import { appendPoints, getDrawableChunks } from './chunks';

/**
 * Builds a route from pages of counted points and keeps it current.
 *
 * @param {(afterT: number) => Promise<object[]>} readPage
 * @param {(route: { chunks: object[], status: 'loading' | 'ready' | 'error' }) => void} onChange
 */
export function createRouteLoader(readPage, onChange) {
  let chunks = [];
  let status = 'loading';
  let revisedFromT = Infinity;
  let isReading = false;
  let isCancelled = false;

  function publishRoute() {
    if (!isCancelled) onChange({ chunks: getDrawableChunks(chunks), status });
  }

  /** Returns false when the route is complete. */
  async function appendNextPage() {
    chunks = chunks.filter(({ endT }) => endT < revisedFromT);
    revisedFromT = Infinity;
    const points = await readPage(chunks.at(-1)?.endT ?? BEFORE_ALL_EVENTS_T);
    chunks = appendPoints(chunks, points);
    return points.length > 0 || revisedFromT !== Infinity;
  }

  /** Reads the points at or after `t` again; without `t`, only the points not yet read. */
  async function loadPoints(t = Infinity) {
    revisedFromT = Math.min(revisedFromT, t);
    if (isReading) return;
    isReading = true;
    try {
      while (!isCancelled && (await appendNextPage())) {
        if (status !== 'loading') continue;
        publishRoute();
        await yieldToEventLoop();
      }
      status = 'ready';
    } catch {
      status = 'error';
    }
    isReading = false;
    publishRoute();
  }

  function cancel() {
    isCancelled = true;
  }

  return { loadPoints, cancel };
}
