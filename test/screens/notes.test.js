import { screen, waitFor } from '@testing-library/react-native';

import { buildMatch, buildNote, buildProject } from '../support/fixtures';
import { renderApp } from '../support/renderApp';
import {
  addNote,
  chooseOption,
  doubleTapButton,
  findButton,
  findHeading,
  listButtonNames,
  openProject,
  pressButton,
  signIn,
  typeText,
} from '../support/userActions';

async function renderProject() {
  const project = buildProject({ watchedHospitals: [buildMatch()] });
  const app = await renderApp({ projects: [project] });
  await openProject(project);
  await app.waitUntilIdle();
  return { ...app, project };
}

function waitForServerNotes(server, expectedTexts) {
  return waitFor(() => expect(server.data.notes.map((note) => note.text)).toEqual(expectedTexts));
}

describe('the note queue', () => {
  it('yields one note with the later edit when a committed request loses its response', async () => {
    const { server } = await renderProject();
    const heldResponse = server.holdNextResponse('createNote');
    await addNote('Called once');
    const response = await heldResponse;
    await pressButton(/^Your note.*Called once, pending sync/);
    await pressButton('Edit');
    await typeText('Note', 'Called twice');
    await pressButton('Save');
    await findButton(/^Your note.*Called twice, pending sync/);

    response.drop();

    await waitForServerNotes(server, ['Called twice']);
    await findButton(/^Your note.*Called twice$/);
    expect(listButtonNames(/^Your note/)).toHaveLength(1);
  });

  it('sends three notes in order after a restart', async () => {
    const app = await renderProject();
    app.setOnline(false);
    for (const text of ['First', 'Second', 'Third']) await addNote(text);
    await app.restart();
    await screen.findByText('3 notes waiting to sync');

    app.setOnline(true);

    await waitForServerNotes(app.server, ['First', 'Second', 'Third']);
  });

  it('sends a note after the sign-in that follows an expired session', async () => {
    const { server, user } = await renderProject();
    await pressButton('Add note');
    await typeText('Note', 'Written after expiry');
    server.expireSessions();
    await pressButton('Save');

    await signIn(user);

    await waitForServerNotes(server, ['Written after expiry']);
  });
});

describe('a refused note', () => {
  async function addRefusedNote() {
    const { server } = await renderProject();
    const isMatch = ({ body }) => body.text === 'Refused';
    const stopRefusing = server.failRequests('createNote', { status: 403, code: 'forbidden', isMatch });
    await addNote('Refused');
    return { server, stopRefusing };
  }

  it('keeps its text and shows "not sent"', async () => {
    await addRefusedNote();

    expect(await findButton(/^Your note.*Refused, not sent/)).toBeOnTheScreen();
  });

  it('blocks no later note', async () => {
    const { server } = await addRefusedNote();

    await addNote('Later');

    await waitForServerNotes(server, ['Later']);
  });

  it('is sent by "Try again"', async () => {
    const { server, stopRefusing } = await addRefusedNote();
    await pressButton(/^Your note.*not sent/);
    stopRefusing();

    await pressButton('Try again');

    await waitForServerNotes(server, ['Refused']);
  });
});

describe('a draft', () => {
  async function typeDraft(app, text) {
    await pressButton('Add note');
    await typeText('Note', text);
    await app.waitUntilStored('noteDraft', text);
  }

  it('reopens after a restart', async () => {
    const app = await renderProject();
    await typeDraft(app, 'Half a sent');

    await app.restart();

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Half a sent');
  });

  it('reopens after the sign-in that follows an expired session', async () => {
    const app = await renderProject();
    await typeDraft(app, 'Half a sent');
    app.server.expireSessions();
    app.server.socket.closeAsUnauthenticated();

    await signIn(app.user);

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Half a sent');
  });

  it('asks how the call went when the app was killed during it', async () => {
    const app = await renderProject();
    await pressButton('Call Lakeside Medical');
    await app.waitUntilStored('noteDraft', 'Lakeside Medical');

    await app.restart();

    expect(await findHeading('How did the call go?')).toBeOnTheScreen();
  });

  it('is not replaced by a dialer that opens late', async () => {
    const app = await renderProject();
    let openDialer;
    app.services.links.dialNumber.mockReturnValue(new Promise((resolve) => (openDialer = resolve)));
    await pressButton('Call Lakeside Medical');
    await typeDraft(app, 'Half a sent');

    openDialer();
    await app.waitUntilIdle();
    await app.restart();

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Half a sent');
  });

  it('stays in the editor when the phone cannot store the note', async () => {
    const { services } = await renderProject();
    services.cipher.encrypt = () => Promise.reject(new Error('no space left on device'));
    await pressButton('Add note');
    await typeText('Note', 'Unstored');

    await pressButton('Save');

    expect(await screen.findByText(/^This phone couldn’t store the change/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Unstored');
  });
});

describe('the Note Editor', () => {
  it.each([
    ['Save private', 'private'],
    ['Save and share', 'team'],
  ])('logs a call with "%s" as a %s note', async (buttonName, visibility) => {
    const { server } = await renderProject();
    await pressButton('Call Lakeside Medical');
    await chooseOption('Declined');

    await pressButton(buttonName);

    await waitFor(() => expect(server.data.notes).toMatchObject([{ outcome: 'declined', visibility }]));
  });

  it('sends one request and gives haptic feedback once on a double tap', async () => {
    const app = await renderProject();
    await pressButton('Add note');
    await typeText('Note', 'Once');

    await doubleTapButton('Save');
    await findButton(/^Your note.*Once$/);

    expect(app.server.listRequests('createNote')).toHaveLength(1);
    expect(app.services.haptics.signalSuccess).toHaveBeenCalledTimes(1);
  });
});

describe('Project Detail', () => {
  it('shows a teammate’s note live', async () => {
    const { server, project } = await renderProject();

    server.data.notes.push(buildNote({ projectId: project.id, visibility: 'team', text: 'Helicopter is booked' }));
    server.socket.sendMessage({ type: 'projectUpdated', projectId: project.id });

    expect(await screen.findByText('Helicopter is booked')).toBeOnTheScreen();
  });

  it('keeps a saved status when an earlier fetch is answered later', async () => {
    const app = await renderProject();
    const heldResponse = app.server.holdNextResponse('getProject');
    app.server.socket.sendMessage({ type: 'projectUpdated', projectId: app.project.id });
    const outdatedResponse = await heldResponse;
    await pressButton('Status: Searching');
    await chooseOption('Accepted');
    await findButton('Status: Accepted');

    outdatedResponse.send();
    await app.waitUntilIdle();

    expect(listButtonNames(/^Status:/)).toEqual(['Status: Accepted']);
  });
});
