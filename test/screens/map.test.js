import { screen } from '@testing-library/react-native';

import { addNote, getDigits } from '../support/appSteps';
import { createFakePhone } from '../support/fakePhone';
import {
  advanceTimers,
  launchRally,
  performGesture,
  pressButton,
  pressElement,
  typeText,
} from '../support/renderApp';

const MAP_TAP = { x: 200, y: 400 };

async function openMap(phone) {
  const app = await launchRally(phone);
  await app.simulator.driveDistance(200);
  await pressButton('Map');
  return app;
}

async function openMarker() {
  const app = await openMap();
  await performGesture('map-tap', MAP_TAP);
  await pressButton('Marker');
  return app;
}

function getRouteLines() {
  return screen.queryAllByTestId('route-line', { includeHiddenElements: true });
}

it('extends the route and keeps counting as fixes arrive', async () => {
  const app = await openMap();

  await app.simulator.driveDistance(100);

  expect(getRouteLines()[0].props.d.split('L')).toHaveLength(16);
  expect(getDigits('map-total')).toBe('0.30');
});

it('draws the route without waiting for the gazetteer', async () => {
  const phone = createFakePhone();
  phone.services.openGazetteer = () => new Promise(() => {});

  await openMap(phone);

  expect(getRouteLines()).toHaveLength(1);
});

it('labels nearby places', async () => {
  await openMap();

  await advanceTimers();

  expect(screen.getByText('Sospel')).toBeOnTheScreen();
});

it('resets the interval from the readout', async () => {
  await openMap();

  await performGesture('map-reset-tap');

  expect(getDigits('map-interval')).toBe('0.00');
});

it('keeps the position in view while following', async () => {
  const app = await openMap();

  await app.simulator.driveDistance(6000);

  expect(screen.getByLabelText('Your position')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Start of the route')).not.toBeOnTheScreen();
});

it('stops following after a pan', async () => {
  const app = await openMap();
  await performGesture('map-pan');

  await app.simulator.driveDistance(6000);

  expect(screen.queryByLabelText('Your position')).not.toBeOnTheScreen();
});

it('fits the whole route', async () => {
  const app = await openMap();
  await app.simulator.driveDistance(6000);

  await pressButton('Show the whole route');

  expect(screen.getByLabelText('Start of the route')).toBeOnTheScreen();
});

it('unmounts the map while the app is in the background', async () => {
  const app = await openMap();

  await app.setLocked(true);

  expect(screen.queryByTestId('schematic-map')).not.toBeOnTheScreen();
});

describe('markers', () => {
  it('are dropped by a tap and removed by undo', async () => {
    const app = await openMap();
    await performGesture('map-tap', MAP_TAP);
    expect(await app.readTable('markers')).toHaveLength(1);

    await pressButton('Undo');

    expect(await app.readTable('markers')).toEqual([]);
  });

  it('are not dropped by a tap on a pin, or by the tap that closes its details', async () => {
    const app = await openMarker();

    await performGesture('map-tap', MAP_TAP);

    expect(await app.readTable('markers')).toHaveLength(1);
  });

  it('can be labelled', async () => {
    await openMarker();
    await pressButton('Label');

    await typeText('Marker label', '  Fuel   stop ');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Marker: Fuel stop' })).toBeOnTheScreen();
  });

  it('can be deleted', async () => {
    const app = await openMarker();

    await pressButton('Delete');
    await pressElement(screen.getByTestId('confirm-delete'));

    expect(await app.readTable('markers')).toEqual([]);
  });

  it('report a failed save', async () => {
    const app = await openMap();
    app.faults.failWrites = true;

    await performGesture('map-tap', MAP_TAP);

    expect(screen.getByText('The marker could not be saved')).toBeOnTheScreen();
  });
});

it('opens a note for editing from its pin', async () => {
  await launchRally();
  await pressButton('Co-pilot layout');
  await addNote('Quiz', '1731');
  await pressButton('Map');

  await pressButton('Quiz: 1731');
  await pressButton('Edit');

  expect(screen.getByDisplayValue('1731')).toBeOnTheScreen();
});

describe('place search', () => {
  async function searchFor(query, phone) {
    await openMap(phone);
    await typeText('Search places', query);
    await advanceTimers();
  }

  it('lists a place with its region, country and distance', async () => {
    await searchFor('luceram');

    const result = screen.getByRole('button', { name: /Lucéram/ });
    expect(result).toHaveTextContent(/Alpes-Maritimes, France7\.1 km/);
  });

  it('centres the map on the chosen place and marks it', async () => {
    await searchFor('luceram');

    await pressButton(/Lucéram/);

    expect(screen.getByRole('img', { name: 'Lucéram' })).toBeOnTheScreen();
  });

  it.each([
    ['so', /at least 3 letters/],
    ['zzqqxx', /No place found/],
  ])('answers %j with %s', async (query, expectedMessage) => {
    await searchFor(query);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('shows that it is searching while the gazetteer opens', async () => {
    const phone = createFakePhone();
    phone.services.openGazetteer = () => new Promise(() => {});

    await searchFor('sospel', phone);

    expect(screen.getByText('Searching…')).toBeOnTheScreen();
  });
});
