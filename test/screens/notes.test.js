import { screen } from '@testing-library/react-native';

import { addNote, getDigits, openNoteForm } from '../support/appSteps';
import {
  advanceTimers,
  launchApp,
  performGesture,
  pressButton,
  pressElement,
  typeText,
} from '../support/renderApp';
import { createFix } from '../support/straightRoad';

async function typeNote(text = 'Gravel') {
  const app = await openNoteForm();
  await typeText('Note', text);
  return app;
}

async function reopenNoteWithPhoto() {
  const app = await typeNote();
  await pressButton('Library');
  await pressButton('Save note');
  await pressButton(/Gravel/);
  return app;
}

it('pins a note where "Add note" was tapped, while distance keeps counting', async () => {
  const app = await typeNote();
  const position = app.simulator.getPosition();

  await app.simulator.driveDistance(500);
  expect(getDigits('form-interval')).toBe('1.50');
  await pressButton('Save note');

  expect(await app.readTable('notes')).toMatchObject([
    { ...position, totalMAt: expect.closeTo(1000) },
  ]);
});

it('keeps counting while the camera is open', async () => {
  const app = await typeNote();
  app.services.photoPicker.pickPhoto.mockReturnValue(new Promise(() => {}));
  await pressButton('Camera');
  await app.setLocked(true);

  await app.simulator.driveDistance(500);

  expect(await app.readTable('rallies')).toMatchObject([{ totalM: expect.closeTo(1500) }]);
});

it('resets the interval from the form', async () => {
  await typeNote();

  await performGesture('form-reset-tap');

  expect(getDigits('form-interval')).toBe('0.00');
});

it('saves a note that has only a type', async () => {
  const app = await openNoteForm();

  await pressButton('Save note');

  expect(await app.readTable('notes')).toMatchObject([{ type: 'checkpoint', text: '' }]);
});

it('gives a note begun before the first fix that position', async () => {
  const app = await launchApp();
  await pressButton('START');
  await pressButton('Co-pilot layout');
  await pressButton('Add note');
  await app.simulator.sendFix();
  const firstPosition = app.simulator.getPosition();
  await app.simulator.driveDistance(500);

  await pressButton('Save note');

  expect(await app.readTable('notes')).toMatchObject([firstPosition]);
});

it('shows the corrected position of a note after the first fix proves to be an outlier', async () => {
  const app = await launchApp();
  await pressButton('START');
  await pressButton('Co-pilot layout');
  await addNote('Quiz', '1731');
  await app.deliverFixes([createFix(app.clock.now(), 0, { lat: 0, lon: 0 })]);

  await app.simulator.driveDistance(20);
  await pressButton(/1731/);

  expect(screen.getByText('43.8778° N, 7.4478° E')).toBeOnTheScreen();
});

it('does not save a note at an outlier that was corrected while the form was open', async () => {
  const app = await launchApp();
  await pressButton('START');
  await pressButton('Co-pilot layout');
  await app.deliverFixes([createFix(app.clock.now(), 0, { lat: 0, lon: 0 })]);
  await pressButton('Add note');
  await app.simulator.driveDistance(20);

  await pressButton('Save note');

  expect(await app.readTable('notes')).toMatchObject([app.simulator.getPosition()]);
});

it('says that the position is the last known one while there is no GPS', async () => {
  const app = await openNoteForm();
  await pressButton('Close');
  app.clock.advance(30_000);

  await pressButton('Add note');

  expect(screen.getByText(/last known position/)).toBeOnTheScreen();
});

it('lists notes newest first', async () => {
  const app = await typeNote('First note');
  await pressButton('Save note');
  await app.simulator.driveDistance(100);

  await addNote('Quiz', 'Second note');

  const titles = screen.getAllByText(/^(First|Second) note$/).map(({ props }) => props.children);
  expect(titles).toEqual(['Second note', 'First note']);
});

it.each([
  [500, false],
  [501, true],
])('with %i emoji sets Save to disabled: %s', async (length, isDisabled) => {
  await typeNote('🚗'.repeat(length));

  expect(screen.getByText(`${length} / 500`)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save note', disabled: isDisabled })).toBeOnTheScreen();
});

describe('keeps the typed text', () => {
  const pickWith = (outcome) => (app) =>
    app.services.photoPicker.pickPhoto.mockImplementation(outcome);

  it.each([
    ['the camera is refused', pickWith(async () => ({ status: 'denied' })), /Camera access is off/],
    ['the picker fails', pickWith(() => Promise.reject(new Error('Busy'))), /did not return/],
    ['the copy fails', (app) => (app.state.failFileWrites = true), /could not be stored/],
  ])('and says why when %s', async (_, arrangeFailure, expectedMessage) => {
    arrangeFailure(await typeNote());

    await pressButton('Camera');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByDisplayValue('Gravel')).toBeOnTheScreen();
  });

  it('without a message when the picker is cancelled', async () => {
    pickWith(async () => ({ status: 'cancelled' }))(await typeNote());

    await pressButton('Library');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
    expect(screen.getByDisplayValue('Gravel')).toBeOnTheScreen();
  });

  it('and says why when the save fails', async () => {
    const app = await typeNote();
    app.faults.failWrites = true;

    await pressButton('Save note');

    expect(screen.getByRole('alert')).toHaveTextContent(/Could not save/);
    expect(screen.getByDisplayValue('Gravel')).toBeOnTheScreen();
  });

  it('when closing is not confirmed', async () => {
    await typeNote();

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByDisplayValue('Gravel')).toBeOnTheScreen();
  });

  it('and gets the photo when Android ends the app while the camera is open', async () => {
    const app = await typeNote();
    pickWith(() => new Promise(() => {}))(app);
    await pressButton('Camera');
    app.state.pendingPhoto = { status: 'picked', uri: 'file:///cache/late.jpg' };

    await app.relaunch();
    await pressButton('Save note');

    expect(await app.readTable('notes')).toMatchObject([
      { text: 'Gravel', photoUri: [...app.photos][0] },
    ]);
  });
});

it('deletes the photo of a discarded note', async () => {
  const app = await typeNote();
  await pressButton('Library');

  await pressButton('Close');
  await pressButton('Discard');

  expect(app.photos.size).toBe(0);
});

it('does not reopen a saved note at the next launch', async () => {
  const app = await typeNote();
  await pressButton('Save note');

  await app.relaunch();

  expect(screen.getByRole('button', { name: 'START' })).toBeOnTheScreen();
});

describe('editing a note', () => {
  it('removes the photo and changes no other field', async () => {
    const app = await reopenNoteWithPhoto();
    const [before] = await app.readTable('notes');
    app.clock.advance(1000);

    await pressButton('Remove photo');
    await pressButton('Save note');

    expect(await app.readTable('notes')).toEqual([{ ...before, photoUri: null }]);
    expect(app.photos.size).toBe(0);
  });

  it('keeps only the new file when the photo is replaced', async () => {
    const app = await reopenNoteWithPhoto();
    const [oldFileName] = app.photos;

    await pressButton('Camera');
    await pressButton('Save note');

    expect([...app.photos]).toEqual([expect.not.stringContaining(oldFileName)]);
  });

  it('keeps the stored photo when its removal is discarded', async () => {
    const app = await reopenNoteWithPhoto();
    await pressButton('Remove photo');

    await pressButton('Close');
    await pressButton('Discard');

    expect(app.photos.size).toBe(1);
  });

  it('opens the photo full screen', async () => {
    await reopenNoteWithPhoto();

    await pressButton('View photo');

    expect(screen.getByLabelText('Photo')).toHaveProp('resizeMode', 'contain');
  });

  it('deletes the note with its photo', async () => {
    const app = await reopenNoteWithPhoto();

    await pressButton('Delete note');
    await pressElement(screen.getByTestId('confirm-delete'));
    await advanceTimers();

    expect(screen.getByText('No notes yet')).toBeOnTheScreen();
    expect(app.photos.size).toBe(0);
  });
});
