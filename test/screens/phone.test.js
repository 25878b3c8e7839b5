import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet, TextInput } from 'react-native';

import { fonts } from '../../constants/theme';
import { pressBackButton } from '../support/backButton';
import { buildMatch, buildProject, HOUR_MS } from '../support/fixtures';
import { renderApp } from '../support/renderApp';
import { SAFE_AREA_INSETS } from '../support/safeArea';
import {
  advanceClock,
  doubleTapButton,
  enterCredentials,
  findButton,
  findHeading,
  findTab,
  openProject,
  openProjectSearch,
  pressButton,
  signIn,
  typeText,
  waitForAnnouncement,
} from '../support/userActions';

describe('safe areas', () => {
  /** Adds up one padding of the host views around `element`. */
  function sumPadding(element, property) {
    if (!element) return 0;
    const style = typeof element.type === 'string' ? StyleSheet.flatten(element.props.style) : null;
    return (style?.[property] ?? 0) + sumPadding(element.parent, property);
  }

  it('keeps a header below the status bar', async () => {
    await renderApp();

    expect(sumPadding(await findHeading('Projects'), 'paddingTop')).toBeGreaterThanOrEqual(SAFE_AREA_INSETS.top);
  });

  it('keeps the tabs above the home indicator', async () => {
    await renderApp();

    expect(sumPadding(await findTab('Alerts'), 'paddingBottom')).toBeGreaterThanOrEqual(SAFE_AREA_INSETS.bottom);
  });

  it('keeps a bottom bar above the home indicator', async () => {
    await renderApp();

    await pressButton('New project');

    expect(sumPadding(await findButton('Save'), 'paddingBottom')).toBeGreaterThanOrEqual(SAFE_AREA_INSETS.bottom);
  });

  it('keeps the footer of a sheet above the home indicator', async () => {
    const project = buildProject();
    await renderApp({ projects: [project] });
    await openProject(project);

    await pressButton('Add note');

    expect(sumPadding(await findButton('Save'), 'paddingBottom')).toBeGreaterThanOrEqual(SAFE_AREA_INSETS.bottom);
  });
});

describe('forms', () => {
  const listAutofillHints = (labels) => labels.map((label) => screen.getByLabelText(label).props.autoComplete);

  async function renderRegistration() {
    await renderApp({ isSignedIn: false });
    await pressButton('Register');
    await findHeading('Create your account');
  }

  it('moves through the registration fields with the return key', async () => {
    await renderRegistration();

    fireEvent(screen.getByLabelText('Display name'), 'submitEditing');
    fireEvent(screen.getByLabelText('E-mail address'), 'submitEditing');

    const focusedLabels = TextInput.prototype.focus.mock.contexts.map((input) => input.props['aria-label']);
    expect(focusedLabels).toEqual(['E-mail address', 'Password']);
  });

  it('signs in with the return key of the last field', async () => {
    const { user } = await renderApp({ isSignedIn: false });
    await enterCredentials(user);

    fireEvent(screen.getByLabelText('Password'), 'submitEditing');

    expect(await findHeading('Projects')).toBeOnTheScreen();
  });

  it('asks autofill for saved credentials on Sign in', async () => {
    await renderApp({ isSignedIn: false });

    expect(listAutofillHints(['E-mail address', 'Password'])).toEqual(['username', 'current-password']);
  });

  it('asks autofill for a new password on registration', async () => {
    await renderRegistration();

    expect(listAutofillHints(['Display name', 'E-mail address', 'Password'])).toEqual([
      'name',
      'email',
      'new-password',
    ]);
  });

  it('signs in once on a double tap', async () => {
    const app = await renderApp({ isSignedIn: false });
    await enterCredentials(app.user);

    await doubleTapButton('Sign in');
    await findHeading('Projects');
    await app.waitUntilIdle();

    expect(app.server.listRequests('signIn')).toHaveLength(1);
  });

  it('submits once the errors of an earlier attempt are corrected', async () => {
    const { user } = await renderApp({ isSignedIn: false });
    await pressButton('Sign in');
    await screen.findByText('Enter your password');

    await signIn(user);

    expect(await findHeading('Projects')).toBeOnTheScreen();
  });

  it('announces a field error', async () => {
    await renderApp({ isSignedIn: false });

    await pressButton('Sign in');

    await waitForAnnouncement('Enter a valid e-mail address');
  });

  it('announces a refused submit', async () => {
    await renderApp({ isSignedIn: false });

    await signIn({ email: 'unknown@example.org' });

    await waitForAnnouncement('The e-mail address or password is wrong.');
  });
});

describe('the back button', () => {
  async function renderNoteEditor() {
    const project = buildProject();
    await renderApp({ projects: [project] });
    await openProject(project);
    await pressButton('Add note');
    await findHeading('New note');
  }

  async function leaveEditedProjectForm() {
    await renderApp();
    await pressButton('New project');
    await typeText('Label', 'Stroke bay 2');
    await pressBackButton();
  }

  it('closes a sheet and stays on the screen beneath it', async () => {
    await renderNoteEditor();

    await pressBackButton();

    expect(await findHeading('STEMI bay 4')).toBeOnTheScreen();
  });

  it('asks before it discards an edited note, and dismisses only the question', async () => {
    await renderNoteEditor();
    await typeText('Note', 'Unsaved');
    await pressBackButton();
    await findHeading('Discard your changes?');

    await pressBackButton();

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Unsaved');
  });

  it('keeps an edited Project Form after "Keep editing"', async () => {
    await leaveEditedProjectForm();

    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Label')).toHaveDisplayValue('Stroke bay 2');
  });

  it('leaves an edited Project Form after "Discard"', async () => {
    await leaveEditedProjectForm();

    await pressButton('Discard');

    expect(await findHeading('Projects')).toBeOnTheScreen();
  });
});

describe('background and foreground', () => {
  async function renderSearchInBackground() {
    const [project, match] = [buildProject(), buildMatch()];
    const app = await renderApp({ projects: [project], matches: [match] });
    await openProjectSearch(project);
    await findButton(/^Lakeside Medical/);
    await app.waitUntilIdle();
    app.phone.setForeground(false);
    return { ...app, match };
  }

  it('does not poll in the background', async () => {
    const app = await renderSearchInBackground();
    const searchCount = app.server.listRequests('searchHospitals').length;

    await advanceClock(30_000);
    await app.waitUntilIdle();

    expect(app.server.listRequests('searchHospitals')).toHaveLength(searchCount);
  });

  it('refetches the visible screen on foreground', async () => {
    const { match, phone, server } = await renderSearchInBackground();
    server.socket.isAccepting = false;
    match.openBeds = 0;

    phone.setForeground(true);

    expect(await findButton(/^Lakeside Medical.*0 ICU beds open/)).toBeOnTheScreen();
  });

  it('advances the ages on foreground', async () => {
    const app = await renderSearchInBackground();
    app.setOnline(false);
    jest.setSystemTime(jest.now() + 2 * HOUR_MS);

    app.phone.setForeground(true);
    await app.waitUntilIdle();

    expect(screen.getByText('updated 2 h ago')).toBeOnTheScreen();
  });
});

it('selects each font weight by its family, as Android requires', async () => {
  const project = buildProject({ watchedHospitals: [buildMatch()] });
  await renderApp({ projects: [project], matches: [buildMatch()] });
  await openProjectSearch(project);
  await findButton(/^Lakeside Medical/);

  const texts = screen.getAllByText(/\w/, { includeHiddenElements: true });

  for (const { fontFamily, fontWeight = 'normal' } of texts.map((text) => StyleSheet.flatten(text.props.style))) {
    expect(Object.values(fonts)).toContain(fontFamily);
    expect(fontWeight).toBe('normal');
  }
});
