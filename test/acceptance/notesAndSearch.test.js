import { screen } from '@testing-library/react-native';

import { openNoteForm } from '../support/appSteps';
import { chooseOption, launchRally, pressButton, typeText } from '../support/renderApp';

it('acceptance check 6: a hazard note with a photo appears in the sheet and on the map', async () => {
  const app = await openNoteForm();

  await chooseOption('Hazard');
  await typeText('Note', 'Gravel in the hairpin');
  await pressButton('Camera');
  await pressButton('Save note');

  const [fileName] = app.photos;
  expect(screen.getByText('Gravel in the hairpin')).toBeOnTheScreen();
  expect(screen.getByLabelText('Photo')).toHaveProp('source', {
    uri: `file:///photos/${fileName}`,
  });
  await pressButton('Map');
  expect(screen.getByRole('button', { name: 'Hazard: Gravel in the hairpin' })).toBeOnTheScreen();
  expect(await app.readTable('notes')).toMatchObject([app.simulator.getPosition()]);
});

it('acceptance check 13: search in airplane mode says that it needs a connection', async () => {
  const app = await launchRally();
  await pressButton('Map');
  await app.setOffline(true);

  await typeText('Search places', 'Sospel');

  expect(screen.getByText('Search needs a connection')).toBeOnTheScreen();
  expect(screen.queryByText('Alpes-Maritimes, France')).not.toBeOnTheScreen();
});
