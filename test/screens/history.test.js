import { screen } from '@testing-library/react-native';

import { rallyRepository } from '../../src/database';
import {
  createPhoneWithRallies,
  getDigits,
  openHistory,
  openRallyDetail,
} from '../support/appSteps';
import {
  advanceTimers,
  endRally,
  launchApp,
  launchRally,
  performAccessibilityAction,
  pressButton,
  pressElement,
  typeText,
} from '../support/renderApp';

async function deleteFromHistory(name) {
  await performAccessibilityAction(screen.getByRole('button', { name }), 'delete');
  await pressElement(screen.getByTestId('confirm-delete'));
}

async function openHistoryDuringRally() {
  const app = await launchRally();
  await app.simulator.driveDistance(1000);
  await pressButton('Stop');
  await pressButton('Home (keeps counting)');
  await pressButton(/History/);
  return app;
}

describe('History', () => {
  it('says "No rallies yet" on a first launch', async () => {
    await openHistory();

    expect(screen.getByText('No rallies yet')).toBeOnTheScreen();
  });

  it('lists date, name, distance and duration, newest first', async () => {
    await openHistory('Older', 'Newer');

    const [first, second] = screen.getAllByRole('button', { name: /2027/ });
    expect(first).toHaveTextContent(/Sat 9 Jan 2027Newer2\.10km2 min/);
    expect(second).toHaveTextContent(/Older/);
  });

  it('reads no track points for 500 rallies', async () => {
    const phone = await createPhoneWithRallies('Turini');
    await phone.database.write(async (connection) => {
      for (let index = 1; index < 500; index += 1) {
        const rally = {
          id: `${index}`,
          name: 'Old',
          startedAt: index,
          mode: 'normal',
          layout: 'driver',
        };
        await rallyRepository.insertRally(connection, rally);
        await connection.runAsync(`UPDATE rallies SET status = 'ended' WHERE id = ?`, [rally.id]);
      }
    });
    await launchApp(phone);
    phone.queryLog.length = 0;

    await pressButton(/History/);

    expect(phone.queryLog).toEqual([
      { sql: expect.not.stringContaining('track_points'), rowCount: 500 },
    ]);
    expect(
      screen.getByTestId('route-thumbnail', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  it('opens the cockpit for the active rally', async () => {
    await openHistoryDuringRally();

    await pressButton(/Running/);

    expect(getDigits('total')).toBe('1.00');
  });

  it('has its total refreshed on return from the cockpit', async () => {
    const app = await openHistoryDuringRally();
    await pressButton(/Running/);
    await app.simulator.driveDistance(500);

    await pressButton('Stop');
    await pressButton('Home (keeps counting)');

    expect(screen.getByText('1 rally · 1.5 km')).toBeOnTheScreen();
  });

  it('stops tracking when the active rally is deleted', async () => {
    const app = await openHistoryDuringRally();

    await deleteFromHistory(/Running/);

    expect(screen.getByText('No rallies yet')).toBeOnTheScreen();
    expect(app.state).toMatchObject({ onFixes: null, isAwake: false });
  });

  it('keeps a rally and says so when the delete fails', async () => {
    const app = await openHistory('Turini');
    app.faults.failWrites = true;

    await deleteFromHistory(/Turini/);

    expect(screen.getByRole('alert')).toHaveTextContent(/Could not delete/);
    expect(app.photos.size).toBe(1);
  });

  it('removes at the next launch a photo that failed to delete', async () => {
    const app = await openHistory('Turini');
    app.state.failFileDeletes = true;
    await deleteFromHistory(/Turini/);
    expect(app.photos.size).toBe(1);

    app.state.failFileDeletes = false;
    await app.relaunch();

    expect(app.photos.size).toBe(0);
  });
});

describe('Rally Detail', () => {
  it('shows how the distance adds up', async () => {
    await openRallyDetail();

    for (const text of ['2.00 km', '1 correction', '+0.10 km', '2.10 km']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('shows the results of each run, with missed waypoints', async () => {
    await openRallyDetail();

    for (const text of ['Col de Braus', '1:03.0', '+3.0 s', 'Missed']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('explains each empty section of a rally without data', async () => {
    await launchApp();
    await pressButton('START');

    await endRally();

    expect(screen.getAllByText(/^No (route|notes|regularity tests) /)).toHaveLength(3);
  });

  it('locates a note on the full-screen map', async () => {
    await openRallyDetail();

    await pressButton(/^Gravel/);

    expect(screen.getByText(/0\.50 km · interval 0\.50 km/)).toBeOnTheScreen();
  });

  it('shows an edited note', async () => {
    await openRallyDetail();
    await pressButton('Edit note');

    await typeText('Note', 'Ice');
    await pressButton('Save note');

    expect(screen.getByText('Ice')).toBeOnTheScreen();
  });

  it('renames the rally, in History too', async () => {
    await openRallyDetail();
    await pressButton('Rename rally');

    await typeText('Name', ' Col de Turini ');
    await pressButton('Save');
    await pressButton('Back');

    expect(screen.getByText('Col de Turini')).toBeOnTheScreen();
  });

  it('refuses an empty name', async () => {
    const app = await openRallyDetail();
    await pressButton('Rename rally');

    await typeText('Name', '  ');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
    expect(await app.readTable('rallies')).toMatchObject([{ name: 'Turini' }]);
  });

  it('shares JSON', async () => {
    const app = await openRallyDetail();

    await pressButton('Export JSON');

    expect(JSON.parse(app.sharedFiles[0].text).notes).toMatchObject([{ photoUri: 'Turini.jpg' }]);
  });

  it('disables both exports while the share sheet is open', async () => {
    const app = await openRallyDetail();
    app.services.exportStore.createFile = () => ({
      append() {},
      share: () => new Promise(() => {}),
    });

    await pressButton('Export GPX');

    expect(screen.getAllByRole('button', { name: /Export/, disabled: true })).toHaveLength(2);
  });

  it('reports a failed export and shares nothing', async () => {
    const app = await openRallyDetail();
    app.state.failFileWrites = true;

    await pressButton('Export GPX');

    expect(screen.getByText(/The export failed/)).toBeOnTheScreen();
    expect(app.sharedFiles).toEqual([]);
  });

  it('refuses to export a rally whose writes are pending', async () => {
    const app = await launchRally();
    app.faults.failWrites = true;
    await app.simulator.driveDistance(1000);
    await endRally();

    await pressButton('Export GPX');

    expect(app.sharedFiles).toEqual([]);
  });

  it('deletes the rally with its export files', async () => {
    const app = await openRallyDetail();
    await pressButton('Export GPX');

    await pressButton('Delete rally');
    await pressElement(screen.getByTestId('confirm-delete'));
    await advanceTimers();

    expect(screen.getByText('No rallies yet')).toBeOnTheScreen();
    expect(app.exportsByRallyId.size).toBe(0);
  });
});
