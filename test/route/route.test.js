import { createRouteLoader, getBoundingRegion, getThumbnailPathData } from '../../src/route';
import { createFix, createSteadyFixes, START_T } from '../support/straightRoad';
import { startEmptyRally } from '../support/testRally';

async function followRoute(initialFixes) {
  const rally = await startEmptyRally();
  await rally.recordFixes(initialFixes);
  let route = null;
  let loading = null;
  const loader = createRouteLoader(rally.recorder.readTrackPage, (update) => (route = update));
  rally.recorder.events.on('track', (t) => (loading = loader.loadPoints(t)));
  await loader.loadPoints();
  return {
    getChunks: () => route.chunks,
    async recordFixes(fixes) {
      await rally.recordFixes(fixes);
      await loading;
    },
  };
}

it('joins each chunk to the one before it', async () => {
  const chunks = (await followRoute(createSteadyFixes(0, 2500))).getChunks();

  const starts = chunks.slice(1).map(({ positions }) => positions[0]);
  expect(starts).toEqual(chunks.slice(0, -1).map(({ positions }) => positions.at(-1)));
});

it('changes only the last chunk for a new fix', async () => {
  const { getChunks, recordFixes } = await followRoute(createSteadyFixes(0, 1000));
  const before = getChunks();

  await recordFixes(createSteadyFixes(1001, 1001));

  expect(getChunks().filter((chunk) => !before.includes(chunk))).toEqual([getChunks().at(-1)]);
});

it('does not join the segments on either side of a gap', async () => {
  const { getChunks } = await followRoute([
    ...createSteadyFixes(0, 9),
    ...createSteadyFixes(100, 119),
  ]);

  expect(getChunks().map(({ positions }) => positions.length)).toEqual([10, 20]);
});

it('closes a gap when late fixes fill it', async () => {
  const route = await followRoute([...createSteadyFixes(0, 9), ...createSteadyFixes(100, 119)]);

  await route.recordFixes(createSteadyFixes(10, 99));

  expect(route.getChunks().map(({ positions }) => positions.length)).toEqual([120]);
});

it('does not draw an outlier that came first', async () => {
  const outlier = createFix(START_T, 0, { lat: 0, lon: 0 });

  const { getChunks } = await followRoute([outlier, ...createSteadyFixes(1, 9)]);

  expect(getChunks().map(({ positions }) => positions.length)).toEqual([9]);
});

it('reports a failed read', async () => {
  const onChange = jest.fn();

  await createRouteLoader(() => Promise.reject(new Error('I/O')), onChange).loadPoints();

  expect(onChange).toHaveBeenLastCalledWith({ chunks: [], status: 'error' });
});

it('fits a route across longitude 180 without spanning the globe', () => {
  const region = getBoundingRegion([
    { lat: 0, lon: 179.9 },
    { lat: 0, lon: -179.9 },
  ]);

  expect(region.lonDelta).toBeLessThan(1);
});

it('keeps the thumbnail of a long rally small', async () => {
  const rally = await startEmptyRally();
  await rally.recordFixes(createSteadyFixes(0, 5000));

  const [{ thumbnail }] = await rally.readTable('rallies');

  const pointCount = getThumbnailPathData(JSON.parse(thumbnail), 72).split('L').length;
  expect(pointCount).toBeGreaterThanOrEqual(48);
  expect(pointCount).toBeLessThanOrEqual(96);
});
