import { screen, waitFor } from '@testing-library/react-native';

import { buildHospital, buildProject } from '../support/fixtures';
import { installApp, renderApp } from '../support/renderApp';
import { addNote, findButton, findHeading, findTab, openProject, openTab, pressButton } from '../support/userActions';

describe('a 401', () => {
  it('leads to Sign in', async () => {
    const app = await renderApp();
    await app.waitUntilIdle();
    app.server.expireSessions();

    await openTab('Account');

    expect(await findButton('Sign in')).toBeOnTheScreen();
    expect(screen.getByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
  });

  it('clears the stored cache', async () => {
    const app = await renderApp({ projects: [buildProject()] });
    await app.waitUntilStored('queryCache', 'STEMI bay 4');

    app.server.expireSessions();
    app.server.socket.closeAsUnauthenticated();

    await waitFor(async () => expect(await app.readStoredValue('queryCache')).toBeNull());
  });
});

it('replaces a cached project with the refusal after a 403', async () => {
  const project = buildProject();
  const { server } = await renderApp({ projects: [project] });
  await openProject(project);

  server.failRequests('getProject', { status: 403, code: 'teamSuspended' });
  server.socket.sendMessage({ type: 'projectUpdated', projectId: project.id });

  expect(await screen.findByText(/^Your team has been suspended/)).toBeOnTheScreen();
  expect(screen.queryByText(project.label)).not.toBeOnTheScreen();
});

it('gets the Beds tab as soon as bed-manager access is approved', async () => {
  const hospital = buildHospital();
  const { server, user } = await renderApp({ hospitals: [hospital] });

  user.hospitalId = hospital.id;
  server.socket.sendMessage({ type: 'teamUpdated' });

  expect(await findTab('Beds')).toBeOnTheScreen();
});

it('asks before a sign-out with a queued note', async () => {
  const project = buildProject();
  const app = await renderApp({ projects: [project] });
  await openProject(project);
  app.setOnline(false);
  await addNote('Queued');
  await pressButton('Back');
  await openTab('Account');

  await pressButton('Sign out');

  expect(await findHeading('Sign out with 1 unsent note?')).toBeOnTheScreen();
});

it('opens Sign in when the stored profile cannot be decrypted', async () => {
  const app = await installApp();
  app.services.cipher.decrypt = () => Promise.reject(new Error('authentication tag mismatch'));

  await app.launch();

  expect(await findButton('Sign in')).toBeOnTheScreen();
});
