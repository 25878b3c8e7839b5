import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildDirectoryEntry, buildMatch, buildNote, buildProject, HOUR_MS } from '../support/fixtures';
import { renderApp } from '../support/renderApp';
import {
  advanceClock,
  chooseOption,
  findButton,
  listButtonNames,
  openProject,
  openProjectSearch,
  openTab,
  pressButton,
} from '../support/userActions';

const listHospitalNames = () => listButtonNames(/ km, /).map((name) => name.split(',')[0]);

/** Opens a project at 14:30, and starts the app again without a connection `elapsedMs` later. */
async function restartOffline(elapsedMs = HOUR_MS) {
  const project = buildProject();
  const matches = [
    buildMatch({ name: 'Full', distanceKm: 10, openBeds: 0 }),
    buildMatch({ name: 'Diverting', distanceKm: 20, openBeds: 2, diversion: 'diverting' }),
    buildMatch({ name: 'Distant', distanceKm: 80, openBeds: 5 }),
  ];
  const notes = [buildNote({ projectId: project.id, visibility: 'team', text: 'Cached note' })];
  const app = await renderApp({ projects: [project], matches, notes });
  await openProject(project);
  await app.waitUntilStored('queryCache', 'Distant');
  await app.waitUntilStored('queryCache', 'Cached note');
  app.kill();
  app.setOnline(false);
  jest.setSystemTime(jest.now() + elapsedMs);
  await app.launch();
  return { ...app, project };
}

describe('after a cold start without a connection', () => {
  it('shows the cached projects with the time of their data', async () => {
    await restartOffline();

    expect(await screen.findByText('Offline – data from 14:30')).toBeOnTheScreen();
    expect(await findButton(/^STEMI bay 4/)).toBeOnTheScreen();
  });

  it('adds the date to the banner when the data is not from today', async () => {
    await restartOffline(24 * HOUR_MS);

    expect(await screen.findByText('Offline – data from Mar 10, 14:30')).toBeOnTheScreen();
  });

  it('keeps the cached notes through failed refetches and a second restart', async () => {
    const app = await restartOffline();
    await openProject(app.project);
    await app.waitUntilIdle();
    await advanceClock(2000);
    await app.waitUntilIdle();

    await app.restart();
    await openProject(app.project);

    expect(await screen.findByText('Cached note')).toBeOnTheScreen();
  });

  it('shows a cached card as stale, with its stale percent, after 4 hours', async () => {
    const { project } = await restartOffline(4 * HOUR_MS);

    await openProjectSearch(project);

    expect(await findButton(/^Distant/)).toHaveAccessibleName(/stale, 35% chance/);
  });

  it('removes the banner and shows current data when the connection returns', async () => {
    const app = await restartOffline();
    await screen.findByText(/^Offline/);
    app.project.label = 'Renamed';

    app.setOnline(true);

    expect(await findButton(/^Renamed/)).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText(/^Offline/)).not.toBeOnTheScreen());
  });
});

describe('a cached search', () => {
  async function openCachedSearch() {
    const { project } = await restartOffline();
    await openProjectSearch(project);
    await screen.findByText('Offline – data from 14:30');
  }

  it.each([
    ['Open beds only', ['Diverting', 'Distant']],
    ['Exclude diverting', ['Full', 'Distant']],
  ])('applies "%s"', async (name, expectedNames) => {
    await openCachedSearch();

    fireEvent.press(screen.getByRole('checkbox', { name }));

    await waitFor(() => expect(listHospitalNames()).toEqual(expectedNames));
  });

  it.each([
    ['Maximum distance: 100 km', '50 km', ['Full', 'Diverting']],
    ['Sort by: Distance', 'Open beds', ['Distant', 'Diverting', 'Full']],
  ])('changes "%s" to "%s"', async (buttonName, optionName, expectedNames) => {
    await openCachedSearch();

    await pressButton(buttonName);
    await chooseOption(optionName);

    await waitFor(() => expect(listHospitalNames()).toEqual(expectedNames));
  });

  it('says that the results of a wider radius are partial', async () => {
    await openCachedSearch();

    await pressButton('Widen to 150 km');

    expect(await screen.findByText(/hospitals may be missing/)).toBeOnTheScreen();
  });
});

it('lists the nearest hospitals of the directory when no search is cached', async () => {
  const directory = [buildDirectoryEntry({ name: 'Far', lat: 44 }), buildDirectoryEntry({ name: 'Near', lat: 42.5 })];
  const app = await renderApp({ directory });
  await advanceClock(3000);
  await waitFor(() => expect(app.services.files.writeText).toHaveBeenCalled());
  app.setOnline(false);
  await app.restart();

  await openTab('Search');

  expect(await screen.findByText('Offline – nearest hospitals, without bed status')).toBeOnTheScreen();
  await waitFor(() => expect(listButtonNames(/^Call /)).toEqual(['Call Near', 'Call Far']));
});
