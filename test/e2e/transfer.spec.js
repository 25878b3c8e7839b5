import { expect, test } from './support/fixtures';
import {
  allocateOrigin,
  buildLogin,
  createAdmin,
  createBedManager,
  createWatchScenario,
  listPushBodies,
  PROJECT_LABEL,
  publishStatus,
  seedHospital,
  sendRequest,
} from './support/server';

const withGpsAt = ({ lat, lng }) => ({ permissions: ['geolocation'], geolocation: { latitude: lat, longitude: lng } });

async function startProject(phone, label) {
  await phone.tapButton('New project');
  await phone.fillField('Label', label);
  await phone.openCard('Required specialty');
  await phone.chooseOption('Cardiology');
}

async function logCall(phone, hospitalName, outcome) {
  await phone.tapButton(`Call ${hospitalName}`);
  await phone.chooseOption(outcome);
  await phone.tapButton('Save and share');
}

test('a new user takes a transfer from registration to a closed project', async ({ openPhone }) => {
  const origin = allocateOrigin();
  await seedHospital({ name: 'First Choice', origin, transferPhone: '+12025550142;ext=12', icu: { acceptedCount: 8 } });
  await seedHospital({ name: 'Second Choice', origin, distanceKm: 30, transferPhone: '+12025550143' });
  const phone = await openPhone(null, withGpsAt(origin));

  await test.step('register and create a team', async () => {
    await phone.register(buildLogin());
    await phone.openCard('Create a new team');
    await phone.fillField('Team name', 'Night shift');
    await phone.tapButton('Create team');
  });

  await test.step('create a project at the GPS position', async () => {
    await startProject(phone, PROJECT_LABEL);
    await phone.tapButton('Use my location');
    await phone.tapButton('Save');
    await expect(phone.getButton('Status: Open')).toBeVisible();
  });

  await test.step('search and watch both hospitals', async () => {
    await phone.tapButton('Find hospitals');
    for (const name of ['First Choice', 'Second Choice']) {
      await phone.openCard(name);
      await phone.tapButton('Watch for this project');
      await expect(phone.getButton('Stop watching')).toBeVisible();
      await phone.tapButton('Back');
    }
    await phone.tapButton('Back');
    await expect(phone.getButton('Status: Searching')).toBeVisible();
    await expect(phone.getCard('First Choice')).toContainText('Call next');
  });

  await test.step('a decline lowers the probability and moves "Call next"', async () => {
    await logCall(phone, 'First Choice', 'Declined');
    await expect(phone.getCard('First Choice')).toContainText(/82%.*Declined/);
    await expect(phone.getCard('Second Choice')).toContainText('Call next');
  });

  await test.step('an acceptance moves the status', async () => {
    await logCall(phone, 'Second Choice', 'Accepted');
    await expect(phone.getButton('Status: Accepted')).toBeVisible();
    await expect(phone.getCard('Accepted at')).toContainText('Second Choice');
    expect(await phone.listDeviceCalls('dialNumber')).toEqual(['tel:+12025550142,12', 'tel:+12025550143']);
  });

  await test.step('close the project', async () => {
    await phone.tapButton('Project actions');
    await phone.tapButton('Close project');
    await phone.expectText('Close this project?');
    await phone.tapButton('Close project');
    await expect(phone.getButton('Status: Closed')).toBeVisible();
  });
});

test('dialling the best hospital for a new transfer takes at most 8 taps', async ({ openPhone }) => {
  const phone = await openPhone(await createAdmin());
  await startProject(phone, 'Earlier transfer');
  await phone.openCard('Origin');
  await phone.fillField('Origin city or hospital', 'alder creek');
  await phone.openCard('Alder Creek Hospital');
  await phone.tapButton('Save');
  await phone.tapButton('Back');
  await phone.page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => window.tapCount++, { capture: true });
  });

  await startProject(phone, 'Next transfer');
  await phone.chooseOption('Step-down');
  await phone.chooseOption('Emergent');
  await phone.tapButton('Save');
  await phone.tapButton('Find hospitals');
  const [bestName] = (await phone.getButton(/Best chance$/).getAttribute('aria-label')).split(',');
  await phone.tapButton(`Call ${bestName}`);

  await expect.poll(() => phone.listDeviceCalls('dialNumber')).toHaveLength(1);
  expect(await phone.page.evaluate(() => window.tapCount)).toBeLessThanOrEqual(8);
});

test('a search result follows a publish without a refresh', async ({ openPhone }) => {
  const { origin, owner } = await createWatchScenario();
  const hospital = await seedHospital({ name: 'Unwatched Hospital', origin });
  const manager = await createBedManager(hospital);
  const phone = await openPhone(owner, withGpsAt(origin));
  await phone.openTab('Search');
  await expect(phone.getCard('Unwatched Hospital')).toHaveAccessibleName(/3 ICU beds open/);

  await publishStatus(manager, hospital, { units: [{ bedType: 'icu', totalBeds: 10, openBeds: 0 }] });

  await expect(phone.getCard('Unwatched Hospital')).toHaveAccessibleName(/0 ICU beds open, Full/);
});

test('a hospital is found by name outside the radius and watched for a chosen project', async ({ openPhone }) => {
  const { origin, owner } = await createWatchScenario();
  const phone = await openPhone(owner, withGpsAt(origin));
  await phone.openTab('Search');

  await phone.tapButton('Find a hospital by name');
  await phone.fillField('Hospital name', 'westmear');
  await phone.openCard('Westmere University Hospital');
  await phone.tapButton('Watch for this project');
  await phone.openCard(PROJECT_LABEL);

  await expect(phone.getButton('Stop watching')).toBeVisible();
});

test('an accepted project warns when its hospital starts diverting', async ({ openPhone }) => {
  const { owner, manager, project, hospital } = await createWatchScenario();
  await sendRequest(owner, 'POST', `/projects/${project.id}/notes`, {
    text: 'Accepted.',
    hospitalId: hospital.id,
    outcome: 'accepted',
  });
  const phone = await openPhone(owner);
  await phone.openCard(PROJECT_LABEL);
  await expect(phone.getCard('Accepted at')).toBeVisible();

  await publishStatus(manager, hospital, { diversion: 'diverting', diversionReason: 'At capacity' });

  await phone.expectText('This hospital is now diverting. Call to confirm before the patient leaves.');
});

test('a handover shares private outcomes and notifies the assignee', async ({ openPhone }) => {
  const { owner, teammate, project, hospital } = await createWatchScenario();
  await sendRequest(owner, 'POST', `/projects/${project.id}/notes`, {
    text: 'Rang twice',
    hospitalId: hospital.id,
    outcome: 'noAnswer',
  });
  const teammatePhone = await openPhone(teammate);
  await teammatePhone.enableNotifications();
  await teammatePhone.openTab('Projects');
  await teammatePhone.openCard(PROJECT_LABEL);
  const ownerPhone = await openPhone(owner);
  await ownerPhone.openCard(PROJECT_LABEL);

  await ownerPhone.tapButton('Assigned to: nobody');
  await ownerPhone.chooseOption('Test Member');
  await ownerPhone.tapButton('Share with team');

  await expect(teammatePhone.getButton('Assigned to: Test Member')).toBeVisible();
  await teammatePhone.expectText('Rang twice');
  await expect.poll(() => listPushBodies(teammate)).toHaveLength(1);
});

test('"Take over" assigns the project to oneself', async ({ openPhone }) => {
  const phone = await openPhone((await createWatchScenario()).teammate);
  await phone.openCard(PROJECT_LABEL);

  await phone.tapButton('Project actions');
  await phone.tapButton('Take over');

  await expect(phone.getButton('Assigned to: Test Member')).toBeVisible();
});

test('an edited note shows its new text and the "edited" mark', async ({ openPhone }) => {
  const { owner, project } = await createWatchScenario();
  await sendRequest(owner, 'POST', `/projects/${project.id}/notes`, { text: 'Leaves at 15:00' });
  const phone = await openPhone(owner);
  await phone.openCard(PROJECT_LABEL);

  await phone.openCard('Your note');
  await phone.tapButton('Edit');
  await phone.fillField('Note', 'Leaves at 16:00');
  await phone.tapButton('Save');

  await expect(phone.getCard('Your note')).toHaveAccessibleName(/edited, Private, Leaves at 16:00$/);
});

test('the transfer record holds team notes only', async ({ openPhone }) => {
  const { owner, project } = await createWatchScenario();
  await sendRequest(owner, 'POST', `/projects/${project.id}/notes`, { text: 'Shared remark', visibility: 'team' });
  await sendRequest(owner, 'POST', `/projects/${project.id}/notes`, { text: 'Private remark' });
  const phone = await openPhone(owner);
  await phone.openCard(PROJECT_LABEL);

  await phone.tapButton('Project actions');
  await phone.openCard('Share transfer record');

  await expect.poll(() => phone.listDeviceCalls('sharePdf')).toEqual([expect.stringContaining('Shared remark')]);
  expect((await phone.listDeviceCalls('sharePdf'))[0]).not.toContain('Private remark');
});
