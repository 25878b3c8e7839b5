import { screen } from '@testing-library/react-native';

import { STORAGE_NAMES } from '../../constants/storageNames';
import { buildProject } from '../support/fixtures';
import { installApp, renderApp } from '../support/renderApp';
import { addNote, findHeading, openProject, openTab, pressButton } from '../support/userActions';

jest.mock('../../screens/account/AccountScreen', () => ({
  __esModule: true,
  default: function FailingScreen() {
    throw new Error('render failed');
  },
}));

async function openFailingScreen() {
  // React logs each error that a boundary catches.
  await console.error.withImplementation(
    () => {},
    async () => {
      await openTab('Account');
      await findHeading('Something went wrong');
    },
  );
  console.error.mockClear();
}

it('reports a render error', async () => {
  const { services } = await renderApp();

  await openFailingScreen();

  expect(services.crashReporter.recordError).toHaveBeenCalledWith(new Error('render failed'));
});

it('reopens from the recovery screen with the queued notes', async () => {
  const project = buildProject();
  const app = await renderApp({ projects: [project] });
  await openProject(project);
  app.setOnline(false);
  await addNote('Queued');
  await pressButton('Back');
  await openFailingScreen();

  await pressButton('Reopen Wardline');

  expect(await screen.findByText('1 note waiting to sync')).toBeOnTheScreen();
});

it('reopens from the recovery screen without the stored cache', async () => {
  const project = buildProject();
  const app = await renderApp({ projects: [project] });
  await app.waitUntilStored(STORAGE_NAMES.queryCache, project.label);
  app.setOnline(false);
  await openFailingScreen();

  await pressButton('Reopen Wardline');

  expect(await findHeading('No connection')).toBeOnTheScreen();
});

it('starts when leftover PDFs cannot be deleted', async () => {
  const app = await installApp();
  app.services.sharing.deleteLeftoverPdfs.mockImplementation(() => {
    throw new Error('directory is in use');
  });

  await app.launch();

  expect(await findHeading('Projects')).toBeOnTheScreen();
});
