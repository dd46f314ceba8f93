import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { createLocationService, defineLocationTask } from '../../src/device/location';
import { createSteadyFixes } from '../support/straightRoad';
import { startEmptyRally } from '../support/testRally';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { BestForNavigation: 6 },
  ActivityType: { AutomotiveNavigation: 2 },
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
}));

const START_OPTIONS = { onFixes: jest.fn(), notification: { title: 'Title', body: 'Body' } };

let isTaskRegistered;
let watchers;

beforeEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  isTaskRegistered = false;
  watchers = new Set();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getBackgroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.hasStartedLocationUpdatesAsync.mockImplementation(async () => isTaskRegistered);
  Location.startLocationUpdatesAsync.mockImplementation(async () => (isTaskRegistered = true));
  Location.stopLocationUpdatesAsync.mockImplementation(async () => {
    if (!isTaskRegistered) throw new Error('Task not found');
    isTaskRegistered = false;
  });
  Location.watchPositionAsync.mockImplementation(async (_, onLocation) => {
    watchers.add(onLocation);
    return { remove: () => watchers.delete(onLocation) };
  });
});

function toLocation({ t, lat, lon, accuracyM, speedMps }) {
  return {
    timestamp: t,
    coords: { latitude: lat, longitude: lon, accuracy: accuracyM, speed: speedMps },
  };
}

describe('getAccess', () => {
  const { getAccess } = createLocationService();

  it.each([
    [{ granted: true }, 'always'],
    [{ granted: false, status: 'undetermined' }, 'undetermined'],
    [{ granted: false, status: 'denied' }, 'denied'],
    [{ granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
    [{ granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
  ])('reads the foreground permission %j as %s', async (permission, expectedAccess) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(permission);

    expect(await getAccess()).toBe(expectedAccess);
  });

  it.each([
    ['is undetermined', async () => ({ granted: false, status: 'undetermined' })],
    ['cannot be read', () => Promise.reject(new Error('Missing from the manifest'))],
  ])('is whileUsing when the background permission %s', async (_, readPermission) => {
    Location.getBackgroundPermissionsAsync.mockImplementation(readPermission);

    expect(await getAccess()).toBe('whileUsing');
  });

  it('reports services that are off', async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(false);

    expect(await getAccess()).toBe('servicesOff');
  });
});

it('reports a background request that iOS declined, so that Settings can open', async () => {
  Location.requestBackgroundPermissionsAsync.mockResolvedValue({
    granted: false,
    canAskAgain: true,
  });

  expect(await createLocationService().requestBackgroundAccess()).toBe(false);
});

describe('start', () => {
  it('requests unfiltered updates that the system never pauses', async () => {
    await createLocationService().start(START_OPTIONS);

    expect(Location.startLocationUpdatesAsync.mock.calls[0][1]).toMatchObject({
      accuracy: Location.Accuracy.BestForNavigation,
      distanceInterval: 0,
      deferredUpdatesDistance: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: { notificationTitle: 'Title', killServiceOnDestroy: false },
    });
  });

  it.each([
    ['android', 5000],
    ['ios', 0],
  ])('batches background fixes on %s for %i ms', async (platform, expectedMs) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await createLocationService().start(START_OPTIONS);

    expect(Location.startLocationUpdatesAsync.mock.calls[0][1].deferredUpdatesInterval).toBe(
      expectedMs,
    );
  });

  it('passes on the fixes of the watcher', async () => {
    const fixes = createSteadyFixes(0, 0);
    await createLocationService().start(START_OPTIONS);

    watchers.forEach((onLocation) => onLocation(toLocation(fixes[0])));

    expect(START_OPTIONS.onFixes).toHaveBeenCalledWith(fixes);
  });

  it('keeps the watcher when the background task cannot start', async () => {
    Location.startLocationUpdatesAsync.mockRejectedValue(new Error('Activity is not resumed'));

    expect(await createLocationService().start(START_OPTIONS)).toEqual({
      isBackgroundActive: false,
    });
    expect(watchers.size).toBe(1);
  });

  it('leaves one watcher after concurrent starts', async () => {
    const { start } = createLocationService();

    await Promise.all([start(START_OPTIONS), start(START_OPTIONS)]);

    expect(watchers.size).toBe(1);
  });
});

describe('stop', () => {
  it('ends a start that is still in progress', async () => {
    const { start, stop } = createLocationService();

    await Promise.all([start(START_OPTIONS), stop()]);

    expect([watchers.size, isTaskRegistered]).toEqual([0, false]);
  });

  it('does not stop a task that is not registered', async () => {
    await createLocationService().stop();

    expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });
});

describe('the background task', () => {
  /** Defines the task on a new recorder, as a headless launch does. */
  async function launchHeadless(rally) {
    await rally.restart();
    isTaskRegistered = true;
    defineLocationTask({ recorder: rally.recorder, location: createLocationService() });
    return TaskManager.defineTask.mock.calls.at(-1)[1];
  }

  it('has stored an unsorted batch when it returns', async () => {
    const rally = await startEmptyRally();
    const runTask = await launchHeadless(rally);
    rally.clock.advance(50_000);

    await runTask({ data: { locations: createSteadyFixes(0, 50).reverse().map(toLocation) } });

    expect(await rally.connection.getFirstAsync('SELECT totalM FROM rallies')).toEqual({
      totalM: expect.closeTo(1000),
    });
  });

  it('keeps running after an error without locations', async () => {
    const runTask = await launchHeadless(await startEmptyRally());

    await runTask({ data: {}, error: { message: 'kCLErrorLocationUnknown' } });

    expect(isTaskRegistered).toBe(true);
  });

  it('stops itself when no rally is active', async () => {
    const rally = await startEmptyRally();
    await rally.recorder.stopRally();
    await rally.recorder.pendingWrites.flush();
    const runTask = await launchHeadless(rally);

    await runTask({ data: { locations: [] } });

    expect(isTaskRegistered).toBe(false);
  });

  it('ends an idle rally and stops itself', async () => {
    const rally = await startEmptyRally();
    const runTask = await launchHeadless(rally);
    rally.clock.advance(7 * 3_600_000);

    await runTask({ data: { locations: [] } });

    expect(await rally.readTable('rallies')).toMatchObject([{ endReason: 'auto_idle' }]);
    expect(isTaskRegistered).toBe(false);
  });
});
