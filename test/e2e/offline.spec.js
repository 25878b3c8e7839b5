import { API_URL } from './support/addresses';
import { expect, test } from './support/fixtures';
import { createWatchScenario, PROJECT_LABEL, sendRequest } from './support/server';

async function openProject(openPhone, user) {
  const phone = await openPhone(user);
  await phone.openCard(PROJECT_LABEL);
  await phone.expectText('No notes yet');
  return phone;
}

/** Runs `action` and waits for the next write of one of the user's stored entries. Each write has a new ciphertext. */
async function waitForStorageWrite(phone, user, entryName, action) {
  const readEntry = () => phone.page.evaluate((key) => localStorage.getItem(key), `user.${user.id}.${entryName}`);
  const previousCiphertext = await readEntry();
  await action();
  await expect.poll(readEntry).not.toBe(previousCiphertext);
}

test('a project and its queued note open after a restart without a connection', async ({ openPhone }) => {
  const { owner } = await createWatchScenario();
  const phone = await openProject(openPhone, owner);
  await phone.page.route(`${API_URL}/**`, (route) => route.abort());
  await phone.addNote('Ground crew leaves at 15:00');
  await phone.expectText(/^Offline – data from/);
  await waitForStorageWrite(phone, owner, 'queryCache', () => phone.tapButton('Retry'));

  await phone.page.reload();
  await phone.openCard(PROJECT_LABEL);

  await expect(phone.getButton('Call Summit General')).toBeVisible();
  await expect(phone.getCard('Your note')).toHaveAccessibleName(/Ground crew leaves at 15:00, pending sync$/);
});

test('a request that commits but times out yields one note and one outcome, with a later edit', async ({
  openPhone,
}) => {
  const { owner, project, hospital } = await createWatchScenario();
  const phone = await openProject(openPhone, owner);
  const listNoteTexts = async () =>
    (await sendRequest(owner, 'GET', `/projects/${project.id}/notes`)).items.map((note) => note.text);
  // The server gets the first request, and the app never gets its response.
  await phone.page.route('**/notes', (route) => route.fetch(), { times: 1 });
  await phone.tapButton('Call Summit General');
  await phone.chooseOption('Declined');
  await phone.tapButton('Save private');
  await expect.poll(listNoteTexts).toEqual(['Declined.']);

  await phone.openCard('Your note');
  await phone.tapButton('Edit');
  await phone.fillField('Note', 'Try again after 19:00');
  await phone.tapButton('Save');

  await expect.poll(listNoteTexts, { timeout: 60_000 }).toEqual(['Try again after 19:00']);
  const { probability } = await sendRequest(owner, 'GET', `/hospitals/${hospital.id}?bedType=icu`);
  expect(probability.declinedCount).toBe(1);
});
