import { getExportFileName } from '../../src/export';
import { START_T } from '../support/straightRoad';

const getFileName = (name) => getExportFileName({ name, startedAt: START_T }, 'gpx');

it.each([
  ['Sunday morning rally', '2027-01-10-Sunday-morning-rally.gpx'],
  ['../../etc/passwd', '2027-01-10-etc-passwd.gpx'],
  ['100% #1: "A/B"?\u0000', '2027-01-10-100-1-A-B.gpx'],
  ['Côte d’Azur ラリー', '2027-01-10-Côte-d-Azur-ラリー.gpx'],
  ['🏁 ...', '2027-01-10-rally.gpx'],
])('names the export of %j %s', (name, expectedFileName) => {
  expect(getFileName(name)).toBe(expectedFileName);
});

it('stays within 255 bytes', () => {
  expect(Buffer.byteLength(getFileName('𠜎'.repeat(300)))).toBeLessThanOrEqual(255);
});
