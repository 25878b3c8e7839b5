import { screen, waitFor } from '@testing-library/react-native';

import { buildAlert, buildHospital, buildMatch, buildProject, buildUser } from '../support/fixtures';
import { installApp, renderApp } from '../support/renderApp';
import { findHeading, openProjectSearch, openTab, pressButton, signIn } from '../support/userActions';

async function installWithAlert(options) {
  const [project, hospital] = [buildProject(), buildHospital()];
  const ids = { projectId: project.id, hospitalId: hospital.id };
  const alert = buildAlert(ids);
  const matches = [buildMatch({ id: hospital.id })];
  const app = await installApp({ projects: [project], hospitals: [hospital], matches, alerts: [alert], ...options });
  return { ...app, project, pushData: { ...ids, type: 'alert', alertId: alert.id, updatedAt: alert.updatedAt } };
}

describe('a tapped notification', () => {
  it('opens Hospital Detail for its project from a cold start', async () => {
    const app = await installWithAlert();
    app.phone.tapNotification(app.pushData);

    await app.launch();

    expect(await findHeading('Lakeside Medical')).toBeOnTheScreen();
    expect(app.server.listRequests('getHospital')[0].query).toEqual({ bedType: 'icu', specialty: 'cardiology' });
  });

  it('opens Hospital Detail after sign-in', async () => {
    const app = await installWithAlert({ isSignedIn: false });
    app.phone.tapNotification(app.pushData);
    await app.launch();

    await signIn(app.user);

    expect(await findHeading('Lakeside Medical')).toBeOnTheScreen();
  });

  it('opens the assigned project', async () => {
    const project = buildProject();
    const { phone } = await renderApp({ projects: [project] });

    phone.tapNotification({ type: 'assignment', projectId: project.id });

    expect(await findHeading(project.label)).toBeOnTheScreen();
  });

  it('opens the Beds tab for a reminder from a cold start', async () => {
    const hospital = buildHospital();
    const app = await installApp({ user: buildUser({ hospitalId: hospital.id }), hospitals: [hospital] });
    app.phone.tapNotification({ type: 'reminder' });

    await app.launch();

    expect(await findHeading('Beds')).toBeOnTheScreen();
  });

  it('stays on Projects for a reminder when bed-manager access was revoked', async () => {
    const app = await renderApp();

    app.phone.tapNotification({ type: 'reminder' });
    await app.waitUntilIdle();

    expect(await findHeading('Projects')).toBeOnTheScreen();
  });
});

describe('the notification permission', () => {
  async function watchHospital(app) {
    await app.launch();
    await openProjectSearch(app.project);
    await pressButton(/^Lakeside Medical/);
    await pressButton('Watch for this project');
  }

  it('is not requested at launch', async () => {
    const app = await renderApp();

    await app.waitUntilIdle();

    expect(app.services.notifications.requestPermission).not.toHaveBeenCalled();
  });

  it('is requested at the first watch', async () => {
    const app = await installWithAlert();

    await watchHospital(app);

    await waitFor(() => expect(app.services.notifications.requestPermission).toHaveBeenCalledTimes(1));
  });

  it('registers the push token once it is granted', async () => {
    const { server } = await renderApp();
    await openTab('Alerts');

    await pressButton('Turn on');

    await waitFor(() => expect(server.listRequests('setPushToken')).toHaveLength(1));
    expect(server.listRequests('setPushToken')[0].body).toEqual({ pushToken: 'device-push-token' });
  });
});

describe('the banner of the Alerts tab', () => {
  async function renderWithDeniedPermission() {
    const app = await installApp();
    app.phone.setNotificationPermission('denied');
    await app.launch();
    await openTab('Alerts');
    await screen.findByText('Notifications are off on this phone');
    return app;
  }

  it('offers the settings when the permission is denied', async () => {
    const { services } = await renderWithDeniedPermission();

    await pressButton('Open settings');

    expect(services.links.openSettings).toHaveBeenCalledTimes(1);
  });

  it('disappears on return from the settings with the permission granted', async () => {
    const { phone } = await renderWithDeniedPermission();
    phone.setForeground(false);
    phone.setNotificationPermission('granted');

    phone.setForeground(true);

    await waitFor(() => expect(screen.queryByText('Notifications are off on this phone')).not.toBeOnTheScreen());
  });

  it('says when the server has no push gateway', async () => {
    await renderApp({ user: buildUser({ isPushAvailable: false }) });

    await openTab('Alerts');

    expect(await screen.findByText(/Alerts arrive only while the app is open/)).toBeOnTheScreen();
  });
});
