import { EXPORT_CASES, exportGpx } from '../support/exportCases';
import { parseGpx } from '../support/gpx';
import { createFix, createSteadyFixes, START_T } from '../support/straightRoad';
import { insertNote, startEmptyRally } from '../support/testRally';

async function readBack(rally) {
  return parseGpx(await exportGpx(await rally));
}

function getSegmentLengths({ segments }) {
  return segments.map((points) => points.length);
}

it('orders the document as the schema requires', async () => {
  const { document } = await readBack(EXPORT_CASES.normal());

  const names = [...document.documentElement.children].map(({ tagName }) => tagName);
  expect(names).toEqual(['metadata', 'wpt', 'wpt', 'trk']);
});

it('writes one segment on each side of a pause', async () => {
  expect(getSegmentLengths(await readBack(EXPORT_CASES.withPause()))).toEqual([11, 5]);
});

it('keeps a segment whole across pages of the track', async () => {
  const rally = await startEmptyRally();
  await rally.recordFixes([...createSteadyFixes(0, 998), ...createSteadyFixes(1100, 2600)]);

  expect(getSegmentLengths(await readBack(rally))).toEqual([999, 1501]);
});

it('leaves out an outlier that forms a segment of one point', async () => {
  const rally = await startEmptyRally();
  await rally.recordFixes([createFix(START_T, 0, { lat: 0, lon: 0 }), ...createSteadyFixes(1, 9)]);

  expect(await exportGpx(rally)).not.toContain('lat="0.0000000"');
});

it('writes a rally without fixes as a track without segments', async () => {
  const { document } = await readBack(EXPORT_CASES.withoutFixes());

  expect(document.getElementsByTagName('trkseg')).toHaveLength(0);
});

it('writes longitude 180 as −180, which the schema allows', async () => {
  const { segments } = await readBack(EXPORT_CASES.acrossLongitude180());

  expect(segments[0][5]).toEqual([-180, 10]);
});

it('never writes a coordinate in exponent form', async () => {
  const rally = await startEmptyRally();
  await insertNote(rally, { lat: 1e-7, lon: 2e-8 });

  expect(await exportGpx(rally)).toContain('lat="0.0000001" lon="0.0000000"');
});

it('keeps note text except for the characters that XML forbids', async () => {
  const { waypoints } = await readBack(EXPORT_CASES.withDifficultText());

  expect(waypoints[0].properties.desc).toBe('Café "A&B" <50 m> ]]> 🚗!');
});

it('leaves out a note that never got a position', async () => {
  const rally = await startEmptyRally();
  await insertNote(rally, { lat: null, lon: null });

  expect((await readBack(rally)).waypoints).toEqual([]);
});

it('writes UTC times across the end of daylight saving time', async () => {
  const startedAt = Date.parse('2026-10-25T02:59:59+02:00');
  const rally = await startEmptyRally({ startedAt });
  await rally.recordFixes([createFix(startedAt, 0), createFix(startedAt + 1000, 20)]);

  const { track } = await readBack(rally);

  expect(track.properties.coordinateProperties.times).toEqual([
    '2026-10-25T00:59:59Z',
    '2026-10-25T01:00:00Z',
  ]);
});
