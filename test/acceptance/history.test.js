import { screen } from '@testing-library/react-native';

import { openHistory, openRallyDetail } from '../support/appSteps';
import { parseGpx } from '../support/gpx';
import { advanceTimers, pressButton, pressElement } from '../support/renderApp';

it('acceptance check 11: the exported GPX holds the track and the note waypoints', async () => {
  const app = await openRallyDetail();

  await pressButton('Export GPX');
  await advanceTimers();

  const [{ fileName, mimeType, text }] = app.sharedFiles;
  const { segments, waypoints } = parseGpx(text);
  expect([fileName, mimeType]).toEqual(['2027-01-09-Turini.gpx', 'application/gpx+xml']);
  expect(segments.map((points) => points.length)).toEqual([101]);
  expect(waypoints.map(({ properties }) => properties.name)).toEqual(['Gravel', 'Fuel']);
});

it('acceptance check 12: a rally deleted from History disappears with its photos', async () => {
  const app = await openHistory('Older', 'Newer');
  const [newerAction] = screen.getAllByTestId('swipe-delete', { includeHiddenElements: true });

  await pressElement(newerAction);
  await pressElement(screen.getByTestId('confirm-delete'));

  expect(screen.queryByText('Newer')).not.toBeOnTheScreen();
  expect(screen.getByText('Older')).toBeOnTheScreen();
  expect([...app.photos]).toEqual(['Older.jpg']);
});
