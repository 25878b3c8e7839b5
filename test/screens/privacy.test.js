import { inspect } from 'node:util';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { buildProject, buildUser, ORIGIN } from '../support/fixtures';
import { installApp, renderApp } from '../support/renderApp';
import {
  addNote,
  enterCredentials,
  findHeading,
  openProject,
  pressButton,
  signIn,
  signOut,
  typeText,
} from '../support/userActions';

async function queueNoteOffline() {
  const project = buildProject({ label: 'MARKER label' });
  const app = await renderApp({ projects: [project] });
  await openProject(project);
  await app.waitUntilStored('queryCache', 'MARKER label');
  app.setOnline(false);
  await addNote('MARKER note');
  return app;
}

describe('a second user on the same phone', () => {
  async function switchUser() {
    const app = await queueNoteOffline();
    await pressButton('Back');
    await signOut();
    const secondUser = buildUser({ email: 'sam@example.org' });
    app.server.data.users.push(secondUser);
    // Without a response of their own, the second user would see whatever the cache still holds.
    app.server.failRequests('listProjects', { status: 500, code: 'internal' });
    app.setOnline(true);
    await signIn(secondUser);
    await findHeading('Couldn’t load this');
    await app.waitUntilIdle();
    return app;
  }

  it('sees no project or queued note of the first user', async () => {
    await switchUser();

    expect(screen.queryByText(/MARKER|waiting to sync/, { includeHiddenElements: true })).not.toBeOnTheScreen();
  });

  it('leaves the queued note to be sent by its author', async () => {
    const { server, user } = await switchUser();
    await signOut();

    await signIn(user);

    await waitFor(() => expect(server.data.notes).toHaveLength(1));
    expect(server.listRequests('createNote')).toMatchObject([{ user, body: { text: 'MARKER note' } }]);
  });
});

it('keeps no readable label, note, draft, address or token in AsyncStorage', async () => {
  const app = await queueNoteOffline();
  await pressButton('Add note');
  await typeText('Note', 'MARKER draft');
  await app.waitUntilStored('noteDraft', 'MARKER draft');

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  const readableText = entries.flatMap(([key, value]) => [key, value, Buffer.from(value, 'base64')]).join();
  for (const secret of ['MARKER ', app.user.email, ...app.server.data.usersByToken.keys()]) {
    expect(readableText).not.toContain(secret);
  }
});

describe('a crash report', () => {
  const INTERNAL_ERROR = { status: 500, code: 'internal' };

  /** Resolves to everything reachable from the reported errors, once they include `expectedMessage`. */
  function waitForReports({ crashReporter }, expectedMessage) {
    return waitFor(() => {
      const reports = inspect(crashReporter.recordError.mock.calls, { depth: null, showHidden: true });
      expect(reports).toContain(expectedMessage);
      return reports;
    });
  }

  it('holds no password or e-mail address', async () => {
    const { server, services } = await renderApp({ isSignedIn: false });
    server.failRequests('signIn', INTERNAL_ERROR);
    await enterCredentials({ email: 'MARKER@example.org' }, 'MARKER password');

    await pressButton('Sign in');

    expect(await waitForReports(services, 'POST /auth/login failed with status 500')).not.toContain('MARKER');
  });

  it('holds no note text, label, coordinates or token', async () => {
    const project = buildProject({ label: 'MARKER label' });
    const { server, services, launch } = await installApp({ projects: [project] });
    server.failRequests('searchHospitals', INTERNAL_ERROR);
    server.failRequests('createNote', INTERNAL_ERROR);
    await launch();
    await openProject(project);
    await waitForReports(services, 'GET /hospitals failed with status 500');

    await addNote('MARKER note');

    const reports = await waitForReports(services, 'POST /projects/:projectId/notes failed with status 500');
    for (const secret of ['MARKER', String(ORIGIN.lat), ...server.data.usersByToken.keys()]) {
      expect(reports).not.toContain(secret);
    }
  });
});
