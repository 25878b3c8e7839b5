import { screen, waitFor } from '@testing-library/react-native';

import {
  buildAlert,
  buildHospital,
  buildMatch,
  buildProject,
  getTimestamp,
  HOUR_MS,
  MINUTE_MS,
} from '../support/fixtures';
import { installApp, renderApp } from '../support/renderApp';
import {
  advanceClock,
  findButton,
  findHeading,
  findTab,
  listButtonNames,
  openProject,
  openTab,
  pressButton,
  queryButton,
  waitForAnnouncement,
} from '../support/userActions';

async function renderAlerts(alerts, fixtures) {
  const app = await renderApp({ alerts, ...fixtures });
  await openTab('Alerts');
  await findHeading('Alerts');
  await app.waitUntilIdle();
  return app;
}

function mergeAlert(alert, ageMs) {
  return { ...alert, title: 'Now closed', read: false, updatedAt: getTimestamp(ageMs) };
}

function raiseAlert(server, alert) {
  server.data.alerts = [alert, ...server.data.alerts.filter(({ id }) => id !== alert.id)];
  server.socket.sendMessage({ type: 'alert', alert });
}

describe('a new alert', () => {
  it('is counted in the badge of the tab', async () => {
    const { server } = await renderApp({ alerts: [buildAlert()] });
    await findTab('Alerts, 1 unread');

    raiseAlert(server, buildAlert());

    expect(await findTab('Alerts, 2 unread')).toBeOnTheScreen();
  });

  it('is announced', async () => {
    const { server } = await renderApp();

    raiseAlert(server, buildAlert());

    await waitForAnnouncement('Now diverting. Lakeside Medical');
  });

  it('shows a toast that opens Hospital Detail', async () => {
    const [project, hospital] = [buildProject(), buildHospital()];
    const { server } = await renderApp({ projects: [project], hospitals: [hospital] });
    raiseAlert(server, buildAlert({ projectId: project.id, hospitalId: hospital.id }));

    await pressButton(/^Now diverting/);

    expect(await findHeading('Lakeside Medical')).toBeOnTheScreen();
  });

  it('refreshes the open call list without a hospitalUpdated message', async () => {
    const match = buildMatch({ openBeds: 3 });
    const project = buildProject({ watchedHospitals: [match] });
    const app = await renderApp({ projects: [project] });
    await openProject(project);
    await app.waitUntilIdle();
    app.server.data.projects = [{ ...project, watchedHospitals: [{ ...match, openBeds: 0 }] }];

    raiseAlert(app.server, buildAlert({ projectId: project.id, hospitalId: match.id }));

    expect(await screen.findByText(/^0 open/)).toBeOnTheScreen();
  });

  it('replaces the row into which it was merged', async () => {
    const alert = buildAlert();
    const { server } = await renderAlerts([alert]);

    raiseAlert(server, mergeAlert(alert));
    await findButton(/^Unread, Now closed/);

    expect(listButtonNames(/^Unread/)).toHaveLength(1);
    expect(await findTab('Alerts, 1 unread')).toBeOnTheScreen();
  });

  it('is counted in the badge when the list failed to load earlier', async () => {
    const app = await installApp();
    const stopFailing = app.server.failRequests('listAlerts', { status: 500, code: 'internal' });
    await app.launch();
    await app.waitUntilIdle();
    stopFailing();

    raiseAlert(app.server, buildAlert());

    expect(await findTab('Alerts, 1 unread')).toBeOnTheScreen();
  });
});

describe('after a reconnect', () => {
  it('shows an alert that was merged during the disconnect', async () => {
    const alert = buildAlert({ read: true });
    const { server } = await renderAlerts([alert]);

    server.socket.dropConnections();
    raiseAlert(server, mergeAlert(alert));

    expect(await findButton(/^Unread, Now closed/)).toBeOnTheScreen();
    expect(queryButton(/Now diverting/)).toBeNull();
  });

  it('requests the alerts since 60 seconds before the newest one that it has', async () => {
    const alert = buildAlert();
    const { server } = await renderAlerts([alert]);
    const catchUp = server.holdNextResponse('listAlerts');

    server.socket.dropConnections();
    await catchUp;

    const { since } = server.listRequests('listAlerts').at(-1).query;
    expect(Date.parse(since)).toBe(Date.parse(alert.updatedAt) - MINUTE_MS);
  });

  it('misses no alert when the phone clock was ahead at launch', async () => {
    const alert = buildAlert({ updatedAt: getTimestamp(HOUR_MS) });
    jest.spyOn(Date, 'now').mockImplementation(() => jest.now() + 6 * HOUR_MS);
    const { server } = await renderAlerts([alert]);

    server.socket.dropConnections();
    jest.setSystemTime(jest.now() + 10 * MINUTE_MS);
    raiseAlert(server, mergeAlert(alert, 5 * MINUTE_MS));

    expect(await findButton(/^Unread, Now closed/)).toBeOnTheScreen();
  });
});

describe('the socket', () => {
  it('is replaced on foreground, because it may have stalled without closing', async () => {
    const { phone, server } = await renderApp();
    phone.setForeground(false);

    phone.setForeground(true);

    await waitFor(() => expect(server.socket.readyCount).toBe(2));
  });

  it('shows "Reconnecting" while it is down', async () => {
    const { server } = await renderAlerts([]);
    server.socket.isAccepting = false;

    server.socket.dropConnections();

    expect(await screen.findByText(/Reconnecting/)).toBeOnTheScreen();
  });
});

describe('on a network that blocks the socket', () => {
  async function launchWithoutSocket(fixtures) {
    const app = await installApp(fixtures);
    app.server.socket.isAccepting = false;
    await app.launch();
    await openTab('Alerts');
    await app.waitUntilIdle();
    return app;
  }

  it('polls for alerts', async () => {
    const { server } = await launchWithoutSocket();
    raiseAlert(server, buildAlert());

    await advanceClock(30_000);

    expect(await findTab('Alerts, 1 unread')).toBeOnTheScreen();
  });

  it('polls for the bed counts of Hospital Detail', async () => {
    const [project, hospital] = [buildProject(), buildHospital()];
    const alert = buildAlert({ projectId: project.id, hospitalId: hospital.id });
    await launchWithoutSocket({ alerts: [alert], projects: [project], hospitals: [hospital] });
    await pressButton(/^Unread/);
    await screen.findByText('3 open');
    hospital.units[0].openBeds = 0;

    await advanceClock(30_000);

    expect(await screen.findByText('0 open')).toBeOnTheScreen();
  });
});

describe('marking read', () => {
  it('names the id and the updatedAt of the opened alert', async () => {
    const alert = buildAlert();
    const { server } = await renderAlerts([alert]);

    await pressButton(/^Unread/);

    await waitFor(() => expect(server.listRequests('markAlertsRead')).toHaveLength(1));
    expect(server.listRequests('markAlertsRead')[0].body).toEqual({ id: alert.id, updatedAt: alert.updatedAt });
  });

  it('clears every unread mark and the badge with "Mark all read"', async () => {
    await renderAlerts([buildAlert(), buildAlert()]);

    await pressButton('Mark all read');

    await waitFor(() => expect(screen.queryAllByLabelText(/unread/i).length).toBe(0));
  });

  it('keeps the badge of an alert that arrives before the response', async () => {
    const app = await renderAlerts([buildAlert()]);
    const heldResponse = app.server.holdNextResponse('markAlertsRead');
    await pressButton('Mark all read');
    const response = await heldResponse;
    raiseAlert(app.server, buildAlert({ title: 'Now closed', updatedAt: getTimestamp() }));
    await findTab('Alerts, 2 unread');

    response.send();

    expect(await findTab('Alerts, 1 unread')).toBeOnTheScreen();
  });
});
