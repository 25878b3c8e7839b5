import { buildProject } from '../support/fixtures';
import { installApp } from '../support/renderApp';
import { findButton, openTab, typeText } from '../support/userActions';

const mockLoadedLists = new Set();
jest.mock('../../assets/data/cities.json', () => {
  mockLoadedLists.add('cities');
  return [['Scobey', 'MT', 48.79, -105.42]];
});
jest.mock('../../assets/data/hospitals.json', () => {
  mockLoadedLists.add('hospitals');
  return { etag: null, items: [] };
});

// A module is evaluated once per test file, so this file has one test.
it('loads the bundled lists when an origin is typed, not at startup', async () => {
  const app = await installApp({ projects: [buildProject()] });
  app.services.location.locateDevice.mockResolvedValue({ failure: 'denied' });
  const firstResponse = app.server.holdNextResponse('listProjects');
  const launch = app.launch();
  (await firstResponse).send();
  const listsAtStartup = [...mockLoadedLists];
  await launch;

  await openTab('Search');
  await typeText('Origin city or hospital', 'Scobey');
  await findButton(/^Scobey/);

  expect(listsAtStartup).toEqual([]);
  expect(mockLoadedLists).toEqual(new Set(['cities', 'hospitals']));
});
