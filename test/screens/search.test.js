import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import BedTile from '../../components/hospitals/BedTile';
import { buildHospital, buildMatch, buildProbability, buildProject, HOUR_MS } from '../support/fixtures';
import { ROW_HEIGHT } from '../support/listLayout';
import { installApp, renderApp } from '../support/renderApp';
import {
  advanceClock,
  chooseOption,
  findButton,
  listButtonNames,
  openProjectSearch,
  pressButton,
  queryButton,
} from '../support/userActions';

// Each card renders one BedTile, so this spy counts the renders of the cards.
jest.mock('../../components/hospitals/BedTile', () => ({
  __esModule: true,
  default: jest.fn(jest.requireActual('../../components/hospitals/BedTile').default),
}));

const NOT_REPORTING = { statusUpdatedAt: null, openBeds: null, bedsUpdatedAt: null };

async function renderSearch(matches, fixtures) {
  const project = buildProject();
  const app = await renderApp({ projects: [project], matches, ...fixtures });
  await openProjectSearch(project);
  await waitFor(() => expect(app.server.socket.subscribedHospitalIds).toContain(matches[0].id));
  return app;
}

function publishOpenBeds(server, match, openBeds) {
  match.openBeds = openBeds;
  server.socket.sendMessage({ type: 'hospitalUpdated', hospitalId: match.id });
}

describe('a hospital card', () => {
  it('displays 0 open beds and 0%', async () => {
    await renderSearch([buildMatch({ openBeds: 0, probability: buildProbability({ percent: 0 }) })]);

    const card = within(await findButton(/^Lakeside Medical.*0 ICU beds open, Full, 0% chance/));

    expect(card.getByText('0')).toBeOnTheScreen();
    expect(card.getByText('0%')).toBeOnTheScreen();
  });

  it('shows "Not reporting" instead of a status and a count', async () => {
    await renderSearch([buildMatch(NOT_REPORTING)]);

    const card = await findButton(/^Lakeside Medical.*Not reporting/);

    expect(card).not.toHaveTextContent(/open/i);
  });

  it('has no estimate under "Not confirmed" when the hospital is unconfirmed', async () => {
    await renderSearch([buildMatch({ ...NOT_REPORTING, isUnconfirmed: true, probability: null })]);

    const card = await findButton(/^Lakeside Medical.*General hospital, No estimate/);

    expect(card).not.toHaveTextContent(/%/);
    expect(screen.getByRole('heading', { name: 'Not confirmed – call to ask' })).toBeOnTheScreen();
  });

  it.each([6, -6])('shows the true age when the phone clock is off by %d hours', async (hourCount) => {
    const project = buildProject();
    const app = await installApp({ projects: [project], matches: [buildMatch()] });
    jest.advanceTimersByTime(10_000); // The Date header is rounded down, so the age must not be a whole minute.
    jest.spyOn(Date, 'now').mockImplementation(() => jest.now() + hourCount * HOUR_MS);

    await app.launch();
    await openProjectSearch(project);

    expect(await findButton(/^Lakeside Medical/)).toHaveAccessibleName(/Open, 70% chance.*updated 12 min ago/);
  });
});

describe('a late response', () => {
  it('never replaces the results of newer filters', async () => {
    const app = await renderSearch([buildMatch()]);
    app.server.data.matches = [buildMatch({ name: 'Outdated General' })];
    const heldResponse = app.server.holdNextResponse('searchHospitals', ({ query }) => query.maxKm === '150');
    await pressButton('Widen to 150 km');
    const outdatedResponse = await heldResponse;
    app.server.data.matches = [buildMatch({ name: 'Burn Center' })];
    await pressButton('Bed type: ICU');
    await chooseOption('Burn');
    await findButton(/^Burn Center/);

    outdatedResponse.send();
    await app.waitUntilStored('queryCache', 'Outdated General');

    expect(queryButton(/^Outdated General/)).toBeNull();
    expect(queryButton(/^Burn Center/)).toBeOnTheScreen();
  });

  it('does not hide a count that was published while it was in transit', async () => {
    const match = buildMatch();
    const { server } = await renderSearch([match]);
    const heldResponse = server.holdNextResponse('searchHospitals', ({ query }) => query.maxKm === '150');
    await pressButton('Widen to 150 km');
    const outdatedResponse = await heldResponse;
    const projectRefetch = server.holdNextResponse('getProject');
    publishOpenBeds(server, match, 0);
    (await projectRefetch).send();

    const searchCount = server.listRequests('searchHospitals').length;
    outdatedResponse.send();

    expect(await findButton(/^Lakeside Medical.*0 ICU beds open/)).toBeOnTheScreen();
    expect(server.listRequests('searchHospitals')).toHaveLength(searchCount + 1);
  });
});

describe('live updates', () => {
  it('renders only the card of the hospital that changed', async () => {
    const matches = ['Lakeside', 'Hillcrest', 'Riverbend'].map((name) => buildMatch({ name }));
    const { server } = await renderSearch(matches);
    await findButton(/^Riverbend/);
    BedTile.mockClear();

    publishOpenBeds(server, matches[1], 5);
    await findButton(/^Hillcrest.*5 ICU beds open/);

    expect(BedTile.mock.calls.map(([props]) => props.hospitalId)).toEqual([matches[1].id]);
  });

  it('refetches a visible search every 30 seconds', async () => {
    const match = buildMatch();
    await renderSearch([match]);
    await findButton(/^Lakeside Medical/);
    match.openBeds = 1;

    await advanceClock(30_000);

    expect(await findButton(/^Lakeside Medical.*1 ICU bed open/)).toBeOnTheScreen();
  });

  it('spins during a pull to refresh until the new counts arrive', async () => {
    const match = buildMatch();
    const app = await renderSearch([match]);
    await app.waitUntilIdle();
    const getRefreshControl = () => screen.UNSAFE_getAllByType(RefreshControl).at(-1);
    match.openBeds = 1;
    const heldResponse = app.server.holdNextResponse('searchHospitals');
    fireEvent(getRefreshControl(), 'refresh');
    await waitFor(() => expect(getRefreshControl().props.refreshing).toBe(true));

    (await heldResponse).send();

    await findButton(/^Lakeside Medical.*1 ICU bed open/);
    await waitFor(() => expect(getRefreshControl().props.refreshing).toBe(false));
  });

  it('updates Hospital Detail', async () => {
    const hospital = buildHospital();
    const { server } = await renderSearch([buildMatch({ id: hospital.id })], { hospitals: [hospital] });
    await pressButton(/^Lakeside Medical/);
    await screen.findByText('3 open');

    hospital.units[0].openBeds = 0;
    server.socket.sendMessage({ type: 'hospitalUpdated', hospitalId: hospital.id });

    expect(await screen.findByText('0 open')).toBeOnTheScreen();
  });
});

describe('the order of a list', () => {
  const listHospitalNames = () => listButtonNames(/^(Lakeside|Hillcrest),/).map((name) => name.split(',')[0]);

  async function reorderAfterEvents(eventNames) {
    const [lakeside, hillcrest] = ['Lakeside', 'Hillcrest'].map((name) => buildMatch({ name }));
    const { server } = await renderSearch([lakeside, hillcrest]);
    const card = await findButton(/^Lakeside,/);
    eventNames.forEach((eventName) => fireEvent(card, eventName));
    await advanceClock(2000);
    server.data.matches = [hillcrest, lakeside];
    publishOpenBeds(server, hillcrest, 9);
    await findButton(/^Hillcrest.*9 ICU beds open/);
  }

  it('stays while a finger is on the list', async () => {
    await reorderAfterEvents(['touchStart']);

    expect(listHospitalNames()).toEqual(['Lakeside', 'Hillcrest']);
  });

  it('stays during a drag that cancelled the touch', async () => {
    await reorderAfterEvents(['touchStart', 'scrollBeginDrag', 'touchCancel']);

    expect(listHospitalNames()).toEqual(['Lakeside', 'Hillcrest']);
  });

  it('follows the server once the finger is lifted', async () => {
    await reorderAfterEvents(['touchStart']);

    fireEvent(await findButton(/^Lakeside,/), 'touchEnd');
    await advanceClock(2000);

    expect(listHospitalNames()).toEqual(['Hillcrest', 'Lakeside']);
  });
});

describe('a search with 1,000 results', () => {
  const buildMatches = () => Array.from({ length: 1000 }, (_, index) => buildMatch({ name: `Hospital ${index}` }));
  const listOffsets = (server) => [...new Set(server.listRequests('searchHospitals').map(({ query }) => query.offset))];

  function scrollTo(y) {
    fireEvent.scroll(screen.getByText(/^1,?000 hospitals/), { nativeEvent: { contentOffset: { x: 0, y } } });
  }

  it('loads one page and mounts only the rows near the viewport', async () => {
    const { server } = await renderSearch(buildMatches());
    await findButton(/^Hospital 0,/);

    expect(listOffsets(server)).toEqual(['0']);
    expect(listButtonNames(/^Hospital \d+,/).length).toBeLessThan(20);
  });

  it('loads the next page at the end of the list', async () => {
    const { server } = await renderSearch(buildMatches());
    await findButton(/^Hospital 0,/);

    scrollTo(47 * ROW_HEIGHT);

    expect(await findButton(/^Hospital 50,/)).toBeOnTheScreen();
    expect(listOffsets(server)).toEqual(['0', '50']);
  });
});
