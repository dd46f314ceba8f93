import { act, fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { generateDrive } from '../../dev/simulation/receiver';
import { createMountainRoad } from '../../dev/simulation/roads';
import { SchematicMap } from '../../src/components';
import { createDeviceServices } from '../../src/device';
import { NativeMap } from '../../src/device/NativeMap';
import { createFakePhone } from '../support/fakePhone';
import { mapLog } from '../support/reactNativeMapsMock';
import {
  advanceTimers,
  launchApp,
  launchRally,
  pressButton,
  runAndFlush,
} from '../support/renderApp';
import { START_T } from '../support/straightRoad';
import { insertNote, startEmptyRally } from '../support/testRally';

jest.mock('react-native-maps', () => jest.requireActual('../support/reactNativeMapsMock'));
jest.mock('expo-file-system', () => jest.requireActual('../support/expoFileSystemMock'));
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));
jest.mock('expo-audio', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({}));

const COORDINATE = { latitude: 43.9, longitude: 7.45 };

afterEach(() => {
  Constants.expoConfig.extra = {};
});

function createPhone() {
  const phone = createFakePhone();
  phone.services.MapView = NativeMap;
  return phone;
}

function fireMapEvent(eventName, nativeEvent) {
  return runAndFlush(() => fireEvent(screen.getByTestId('native-map'), eventName, { nativeEvent }));
}

async function showMap() {
  await pressButton('Map');
  await fireMapEvent('layout', { layout: { width: 390, height: 844 } });
  await fireMapEvent('mapReady');
}

async function openMap() {
  const app = await launchRally(createPhone());
  await app.simulator.driveDistance(200);
  await showMap();
  return app;
}

function getChildLabels() {
  return screen.getAllByTestId('map-child').map(({ props }) => props.accessibilityLabel);
}

it.each([
  ['android', false, SchematicMap],
  ['android', true, NativeMap],
  ['ios', false, NativeMap],
])('chooses the map on %s with a Google key: %s', (platform, hasGoogleMapsKey, expectedMap) => {
  const replacedPlatform = jest.replaceProperty(Platform, 'OS', platform);
  Constants.expoConfig.extra = { hasGoogleMapsKey };

  const { MapView } = createDeviceServices();
  replacedPlatform.restore();

  expect(MapView).toBe(expectedMap);
});

it('drops a marker where the map is tapped', async () => {
  const app = await openMap();

  await fireMapEvent('press', { coordinate: COORDINATE });

  expect(await app.readTable('markers')).toMatchObject([{ lat: 43.9, lon: 7.45 }]);
});

it('drops no marker for a press that bubbled from a pin', async () => {
  const app = await openMap();

  await fireMapEvent('press', { action: 'marker-press', coordinate: COORDINATE });

  expect(await app.readTable('markers')).toEqual([]);
});

it('ignores the map press that iOS sends after a pin press', async () => {
  await openMap();
  await fireMapEvent('press', { coordinate: COORDINATE });
  fireEvent.press(screen.getByLabelText('Marker'));
  await advanceTimers(350);

  await fireMapEvent('press', { action: 'press', coordinate: COORDINATE });

  expect(screen.getByRole('heading', { name: 'Marker' })).toBeOnTheScreen();
});

it('only ever appends children, as Android requires', async () => {
  const app = await openMap();
  await fireMapEvent('press', { coordinate: COORDINATE });
  const labelsBefore = getChildLabels();

  await app.deliverFixes(app.simulator.generateFixes(100).slice(-5));

  expect(getChildLabels()).toEqual([...labelsBefore, 'line']);
});

it('follows the position without changing the zoom', async () => {
  const app = await openMap();

  await app.simulator.driveDistance(20);
  await advanceTimers();

  const { lat, lon } = app.simulator.getPosition();
  expect(mapLog.cameraCalls.at(-1)).toEqual({ center: { latitude: lat, longitude: lon } });
});

it('serves cached tiles offline when the build has a tile URL', async () => {
  Constants.expoConfig.extra = { tileUrl: 'https://tiles.example/{z}/{x}/{y}.png' };
  const app = await openMap();

  await app.setOffline(true);

  expect(screen.getByTestId('tiles').props).toMatchObject({
    offlineMode: true,
    tileCachePath: 'file:///cache/tiles',
  });
});

it('sends at most 500 coordinates and one pin per fix, with 43,200 points and 200 pins', async () => {
  const phone = createPhone();
  const road = createMountainRoad('map');
  const fixes = generateDrive({ road, durationS: 43_450, seed: 1, startedAt: START_T });
  const rally = await startEmptyRally({ storage: phone.storage });
  await rally.recordFixes(fixes.slice(0, 43_200));
  for (let index = 0; index < 200; index += 1) await insertNote(rally);
  phone.clock.advanceTo(fixes.at(-1).t);
  const app = await launchApp(phone);
  await pressButton('Resume');
  await showMap();
  expect(getChildLabels().length).toBeGreaterThan(350);

  // 250 fixes include the one that completes a chunk.
  for (const fix of fixes.slice(43_200)) {
    Object.assign(mapLog, { coordinateCount: 0, pinRenderCount: 0 });
    await act(async () => app.state.onFixes([fix]));

    expect(mapLog.coordinateCount).toBeLessThanOrEqual(500);
    expect(mapLog.pinRenderCount).toBe(1);
  }
});
