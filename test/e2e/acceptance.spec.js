import { expect, test } from './support/fixtures';
import {
  addMember,
  allocateOrigin,
  buildLogin,
  createAdmin,
  createProject,
  createWatchScenario,
  listPushBodies,
  PROJECT_LABEL,
  seedHospital,
  sendRequest,
} from './support/server';

async function openProjectSearch(openPhone, origin) {
  const user = await createAdmin();
  await createProject(user, origin);
  const phone = await openPhone(user);
  await phone.openCard(PROJECT_LABEL);
  await phone.tapButton('Find hospitals');
  return phone;
}

async function publishForm(managerPhone) {
  await managerPhone.tapButton('Publish');
  await expect(managerPhone.getButton('Confirm – no changes')).toBeEnabled();
}

async function publishDiversion(managerPhone) {
  await managerPhone.openTab('Beds');
  await managerPhone.chooseOption('Diverting');
  await managerPhone.fillField('Reason', 'CT scanner down');
  await publishForm(managerPhone);
}

test('acceptance 1: a new member sees an empty project list', async ({ openPhone }) => {
  const { inviteCode } = await createAdmin();
  const phone = await openPhone();

  await phone.register(buildLogin());
  await phone.fillField('Invite code', inviteCode.toLowerCase());
  await phone.tapButton('Join team');

  await phone.expectText('No transfers yet');
  await expect(phone.getButton('New project')).toBeVisible();
});

test('acceptance 2: a 2-character label keeps Save disabled', async ({ openPhone }) => {
  const { owner } = await createWatchScenario();
  const phone = await openPhone(owner);
  await phone.openCard(PROJECT_LABEL);
  await phone.tapButton('Project actions');
  await phone.tapButton('Edit project');
  await expect(phone.getButton('Save')).toBeEnabled();

  await phone.fillField('Label', 'ab');

  await phone.expectText('3–60 characters');
  await expect(phone.getButton('Save')).toBeDisabled();
});

test('acceptance 3: distance and "open beds only" filter the search', async ({ openPhone }) => {
  const origin = allocateOrigin();
  await seedHospital({ name: 'Hospital Near', origin, distanceKm: 10 });
  await seedHospital({ name: 'Hospital Full', origin, distanceKm: 40, icu: { openBeds: 0 } });
  await seedHospital({ name: 'Hospital Far', origin, distanceKm: 150 });
  const phone = await openProjectSearch(openPhone, origin);
  await expect(phone.getCard('Hospital')).toHaveCount(2);

  await phone.getControl('checkbox', 'Open beds only').click();

  await expect(phone.getCard('Hospital')).toHaveText([/Hospital Near10\.0 km/]);
});

test('acceptance 4: 3 accepted, 1 declined and 1 open bed show 47% with low confidence', async ({ openPhone }) => {
  const origin = allocateOrigin();
  await seedHospital({ name: 'Summit General', origin, icu: { openBeds: 1, acceptedCount: 3, declinedCount: 1 } });
  const phone = await openProjectSearch(openPhone, origin);

  await phone.openCard('Summit General');

  await phone.expectText('Accepted 3 of 4 in 90 days');
  await phone.expectText('47%');
  await phone.expectText('low confidence');
});

test('acceptance 5: a diversion reaches the owner and the team as an alert and a push', async ({ openPhone }) => {
  const { owner, teammate, manager } = await createWatchScenario();
  const teamPhones = [await openPhone(owner), await openPhone(teammate)];
  for (const phone of teamPhones) await phone.enableNotifications();

  await publishDiversion(await openPhone(manager));

  for (const phone of teamPhones) await expect(phone.getCard('Unread, Now diverting, Summit General')).toBeVisible();
  for (const user of [owner, teammate])
    await expect.poll(() => listPushBodies(user)).toEqual(['Diverting, 3 ICU beds']);
});

test('acceptance 6: three changes within 5 minutes leave one alert with the latest state', async ({ openPhone }) => {
  const { owner, manager } = await createWatchScenario();
  const ownerPhone = await openPhone(owner);
  await ownerPhone.openTab('Alerts');
  const managerPhone = await openPhone(manager);

  await publishDiversion(managerPhone);
  for (const openBeds of ['0', '5']) {
    await managerPhone.fillField('ICU open beds', openBeds);
    await publishForm(managerPhone);
  }

  await expect(ownerPhone.getCard('Unread')).toHaveText([/Open, 3 ICU beds\s→Diverting, 5 ICU beds/]);
});

test('acceptance 7: a teammate sees a note only once it is shared', async ({ openPhone }) => {
  const author = await createAdmin();
  await createProject(author, allocateOrigin());
  const authorPhone = await openPhone(author);
  await authorPhone.openCard(PROJECT_LABEL);
  await authorPhone.addNote('Family prefers the city');
  await expect(authorPhone.getCard('Your note')).toHaveAccessibleName(/Private, Family prefers the city$/);
  const teammatePhone = await openPhone(await addMember(author));
  await teammatePhone.openCard(PROJECT_LABEL);
  await teammatePhone.expectText('No notes yet');

  await authorPhone.openCard('Your note');
  await authorPhone.tapButton('Share with team');

  await teammatePhone.expectText('Family prefers the city');
});

test('acceptance 8: 12 open beds of 10 block Publish', async ({ openPhone }) => {
  const phone = await openPhone((await createWatchScenario()).manager);
  await phone.openTab('Beds');

  await phone.fillField('ICU open beds', '12');

  await phone.expectText('Open beds can’t be more than the 10 total');
  await expect(phone.getButton('Publish')).toBeDisabled();
});

test('acceptance 9: a note written offline syncs on reconnect', async ({ openPhone }) => {
  const { owner, project } = await createWatchScenario();
  const phone = await openPhone(owner);
  await phone.openCard(PROJECT_LABEL);
  await phone.expectText('No notes yet');
  await phone.setAirplaneMode(true);
  await phone.addNote('Ground crew leaves at 15:00');
  await phone.expectText('pending sync');
  await phone.expectText(/^Offline – data from .*\d\d:\d\d$/);

  await phone.setAirplaneMode(false);

  await expect(phone.getText('pending sync')).toBeHidden();
  await phone.expectText('Ground crew leaves at 15:00');
  const notes = await sendRequest(owner, 'GET', `/projects/${project.id}/notes`);
  expect(notes.items.map((note) => note.text)).toEqual(['Ground crew leaves at 15:00']);
});

test('acceptance 10: with location denied, a typed origin gives results', async ({ openPhone }) => {
  const phone = await openPhone(await createAdmin(), { permissions: [] });
  await phone.openTab('Search');
  await phone.expectText('Location is off');

  await phone.fillField('Origin city or hospital', 'Utica');
  await phone.tapButton('Utica, City · NY');

  await expect(phone.getCard('St. Brendan Regional Hospital')).toBeVisible();
});

test('acceptance 11: a 5-hour-old count is stale and halves the probability', async ({ openPhone }) => {
  const origin = allocateOrigin();
  await seedHospital({ name: 'Summit General', origin, ageMinutes: 305, icu: { acceptedCount: 7, declinedCount: 1 } });

  const phone = await openProjectSearch(openPhone, origin);

  await expect(phone.getCard('Summit General')).toHaveText(/40%.*stale.*updated 5 h ago/);
});
