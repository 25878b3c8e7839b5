import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import escapeRegExp from 'lodash/escapeRegExp';
import sortBy from 'lodash/sortBy';
import { AccessibilityInfo, StyleSheet } from 'react-native';

const matchFirstPhrase = (text) => new RegExp(`^${escapeRegExp(text)}(,|$)`);

export const findButton = (name) => screen.findByRole('button', { name });

export const queryButton = (name) => screen.queryByRole('button', { name });

export const findHeading = (name) => screen.findByRole('heading', { name });

/** React Navigation gives a tab the role "button" on iOS. */
export const findTab = (name) => screen.findByRole(/^(tab|button)$/, { name: matchFirstPhrase(name) });

/** FlashList recycles its rows and positions them absolutely, so the tree's order is not the screen's. */
function getRowTop(element) {
  return element ? (StyleSheet.flatten(element.props.style)?.top ?? getRowTop(element.parent)) : 0;
}

/** Returns the accessible names of the matching buttons, in screen order. */
export function listButtonNames(name) {
  return sortBy(screen.queryAllByRole('button', { name }), getRowTop).map((button) => button.props.accessibilityLabel);
}

export async function pressButton(name) {
  fireEvent.press(await findButton(name));
}

export async function chooseOption(name) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function openTab(name) {
  fireEvent.press(await findTab(name));
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Both taps arrive before the next render can disable the button. */
export async function doubleTapButton(name) {
  const button = await findButton(name);
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export function advanceClock(durationMs) {
  return act(async () => jest.advanceTimersByTime(durationMs));
}

export function waitForAnnouncement(message) {
  return waitFor(() => expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(message));
}

export async function enterCredentials({ email }, password = 'correct horse battery') {
  await typeText('E-mail address', email);
  await typeText('Password', password);
}

export async function signIn(user) {
  await enterCredentials(user);
  await pressButton('Sign in');
}

export async function signOut() {
  await openTab('Account');
  await pressButton('Sign out');
  await findHeading(/^Sign out.*\?$/);
  await pressButton('Sign out');
  await findButton('Sign in');
}

export async function openProject({ label }) {
  await pressButton(matchFirstPhrase(label));
  await findHeading(label);
}

export async function openProjectSearch(project) {
  await openProject(project);
  await pressButton('Find hospitals');
}

export async function addNote(text) {
  await pressButton('Add note');
  await typeText('Note', text);
  await pressButton('Save');
  await findButton('Add note');
}
