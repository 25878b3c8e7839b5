import { screen, waitFor } from '@testing-library/react-native';

import { buildHospital, buildUser, getTimestamp, HOUR_MS } from '../support/fixtures';
import { renderApp } from '../support/renderApp';
import {
  advanceClock,
  chooseOption,
  doubleTapButton,
  findButton,
  findHeading,
  findTab,
  openTab,
  pressButton,
  typeText,
  waitForAnnouncement,
} from '../support/userActions';

async function renderBeds(burnUnitOverrides) {
  const hospital = buildHospital({ units: [{ openBeds: 3 }, { bedType: 'burn', openBeds: 4, ...burnUnitOverrides }] });
  const user = buildUser({ role: 'bedManager', hospitalId: hospital.id });
  const app = await renderApp({ user, hospitals: [hospital] });
  await openTab('Beds');
  await findButton('Confirm – no changes');
  await app.waitUntilIdle();
  return { ...app, hospital };
}

/** Another manager publishes, and the socket message has not arrived yet. */
function publishElsewhere({ server, hospital }, bedType, openBeds) {
  hospital.units.find((unit) => unit.bedType === bedType).openBeds = openBeds;
  hospital.version++;
  const isMatch = ({ body }) => body.expectedVersion !== hospital.version;
  server.failRequests('publishStatus', { status: 409, code: 'versionConflict', isMatch });
}

async function publishIcuCount(text) {
  await typeText('ICU open beds', text);
  await pressButton('Publish');
}

const getOpenBeds = ({ units }) => Object.fromEntries(units.map((unit) => [unit.bedType, unit.openBeds]));

describe('an outdated form', () => {
  it('keeps the newer count of a unit that the user did not edit', async () => {
    const app = await renderBeds();
    publishElsewhere(app, 'burn', 0);

    await publishIcuCount('2');
    await waitForAnnouncement('Published');

    expect(getOpenBeds(app.hospital)).toEqual({ icu: 2, burn: 0 });
  });

  it('asks before it overwrites the newer count of an edited unit', async () => {
    const app = await renderBeds();
    publishElsewhere(app, 'icu', 0);

    await publishIcuCount('2');

    expect(await screen.findByText('ICU open beds: now 0, yours 2')).toBeOnTheScreen();
    expect(getOpenBeds(app.hospital).icu).toBe(0);
  });

  it('overwrites the newer count after "Publish mine"', async () => {
    const app = await renderBeds();
    publishElsewhere(app, 'icu', 0);
    await publishIcuCount('2');

    await pressButton('Publish mine');
    await waitForAnnouncement('Published');

    expect(getOpenBeds(app.hospital).icu).toBe(2);
  });
});

describe('a publish without an answer', () => {
  it('succeeds when the reloaded status has the new count', async () => {
    const { server } = await renderBeds();
    const heldResponse = server.holdNextResponse('publishStatus');
    await publishIcuCount('0');

    (await heldResponse).drop();
    await waitForAnnouncement('Published');

    expect(server.listRequests('publishStatus')).toHaveLength(1);
  });

  it('fails and keeps the edits when the reloaded status has the old count', async () => {
    const { server } = await renderBeds();
    server.failRequests('publishStatus', { status: 503, code: 'unavailable' });

    await publishIcuCount('0');

    expect(await screen.findByText(/^Not published/)).toBeOnTheScreen();
    expect(screen.getByLabelText('ICU open beds')).toHaveDisplayValue('0');
  });

  it('does not claim a failure when the status cannot be reloaded', async () => {
    const app = await renderBeds();
    const heldResponse = app.server.holdNextResponse('publishStatus');
    await publishIcuCount('0');
    await heldResponse;

    app.setOnline(false);

    expect(await screen.findByText(/^This may not have been published/)).toBeOnTheScreen();
  });

  it('is not sent when the connection returns', async () => {
    const app = await renderBeds();
    app.setOnline(false);
    await publishIcuCount('0');
    await screen.findByText(/This needs a connection/);

    app.setOnline(true);
    await advanceClock(20_000);
    await waitFor(() => expect(screen.queryByText(/^Offline/)).toBeNull());
    await app.waitUntilIdle();

    expect(app.server.listRequests('publishStatus')).toEqual([]);
  });
});

describe('an edit made during a publish', () => {
  it.each([
    ['a new count', '1'],
    ['the previously published count', '3'],
  ])('stays in the form when it is %s', async (description, text) => {
    const { server } = await renderBeds();
    const heldResponse = server.holdNextResponse('publishStatus');
    await publishIcuCount('2');
    const response = await heldResponse;
    await typeText('ICU open beds', text);

    response.send();
    await waitForAnnouncement('Published');

    expect(await screen.findByText(/was 2/)).toBeOnTheScreen();
    expect(screen.getByLabelText('ICU open beds')).toHaveDisplayValue(text);
  });
});

describe('a stale unit', () => {
  const renderStaleBeds = () => renderBeds({ updatedAt: getTimestamp(5 * HOUR_MS) });

  it.each([
    ['No', ['icu']],
    ['Yes', ['icu', 'burn']],
  ])('makes Publish ask whether its count is right, and "%s" publishes %j', async (answer, expectedBedTypes) => {
    const { server } = await renderStaleBeds();
    await publishIcuCount('2');

    await pressButton(answer);
    await waitForAnnouncement('Published');

    expect(server.listRequests('publishStatus')[0].body.units.map((unit) => unit.bedType)).toEqual(expectedBedTypes);
  });

  it('puts a badge on the tab', async () => {
    await renderStaleBeds();

    expect(await findTab('Beds, counts are stale')).toBeOnTheScreen();
  });
});

it('asks before it publishes a closure', async () => {
  const { server } = await renderBeds();
  await chooseOption('Closed');
  await typeText('Reason', 'Flooding');

  await pressButton('Publish');

  expect(await findHeading('Close to all transfers?')).toBeOnTheScreen();
  expect(server.listRequests('publishStatus')).toEqual([]);
});

it('publishes once on a double tap', async () => {
  const app = await renderBeds();

  await doubleTapButton('Confirm – no changes');
  await waitForAnnouncement('Counts confirmed');
  await app.waitUntilIdle();

  expect(app.server.listRequests('publishStatus')).toHaveLength(1);
});

it('shows the refusal when a publish gets a 403', async () => {
  const { server } = await renderBeds();
  server.failRequests('publishStatus', { status: 403, code: 'forbidden' });

  await publishIcuCount('2');

  expect(await screen.findByText(/^Not published. You don’t have permission/)).toBeOnTheScreen();
});

it('gives haptic feedback for a step', async () => {
  const { services } = await renderBeds();

  await pressButton('Increase ICU open beds');

  expect(services.haptics.signalSelection).toHaveBeenCalledTimes(1);
});

it('gives haptic feedback for a publish', async () => {
  const { services } = await renderBeds();

  await publishIcuCount('2');
  await waitForAnnouncement('Published');

  expect(services.haptics.signalSuccess).toHaveBeenCalledTimes(1);
});

describe('Demand, offline, after a later publish', () => {
  async function openOutdatedDemand() {
    const app = await renderBeds();
    await openTab('Demand');
    await screen.findByText('watching you');
    await openTab('Status');
    await advanceClock(HOUR_MS);
    await typeText('ICU open beds', '1');
    await pressButton('Publish');
    await findButton('Confirm – no changes');
    await app.waitUntilIdle();
    app.setOnline(false);
    await openTab('Demand');
  }

  it('shows the published count', async () => {
    await openOutdatedDemand();

    expect(await screen.findByText(/^beds? open$/)).toHaveTextContent('bed open');
    expect(screen.getByText('1')).toBeOnTheScreen();
  });

  it('shows the time at which the demand was fetched', async () => {
    await openOutdatedDemand();

    expect(await screen.findByText(/^Offline – data from/)).toHaveTextContent(/14:3\d$/);
  });
});
