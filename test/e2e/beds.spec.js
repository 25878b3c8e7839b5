import { expect, test } from './support/fixtures';
import {
  addMember,
  allocateOrigin,
  createAdmin,
  createWatchScenario,
  publishStatus,
  seedHospital,
  sendRequest,
} from './support/server';

test('a hospital goes from a claim code to its first publish', async ({ openPhone }) => {
  const hospital = await seedHospital({
    name: 'Summit General',
    origin: allocateOrigin(),
    isNotReporting: true,
    transferPhone: null,
  });
  const admin = await createAdmin();
  const memberPhone = await openPhone(await addMember(admin));
  const adminPhone = await openPhone(admin);

  await test.step('the admin claims it', async () => {
    await adminPhone.openTab('Account');
    await adminPhone.openCard('Our hospitals');
    await adminPhone.tapButton('Enter a claim code');
    await adminPhone.fillField('Claim code', hospital.claimCode.toLowerCase());
    await adminPhone.tapButton('Claim hospital');
    await adminPhone.tapButton('Back');
  });

  await test.step('a member requests access and the admin approves', async () => {
    await memberPhone.openTab('Account');
    await memberPhone.openCard('Our hospitals');
    await memberPhone.tapButton('Request bed-manager access');
    await memberPhone.tapButton('Back');
    await adminPhone.tapButton('Members 1 to approve');
    await adminPhone.tapButton('Approve Test Member');
  });

  await test.step('the member publishes', async () => {
    await memberPhone.openTab('Beds');
    await memberPhone.fillField('ICU open beds', '0');
    await memberPhone.fillField('Transfer-center number', '(202) 555-0142 ext. 12');
    await memberPhone.tapButton('Publish');
    await memberPhone.expectText(/published just now by Test Member/);
  });

  expect(await sendRequest(admin, 'GET', `/hospitals/${hospital.id}`)).toMatchObject({
    transferPhone: '+12025550142;ext=12',
    units: [{ bedType: 'icu', openBeds: 0 }],
  });
});

test('one tap confirms stale counts', async ({ openPhone }) => {
  const phone = await openPhone((await createWatchScenario({ ageMinutes: 300 })).manager);
  await phone.openTab('Beds, counts are stale');

  await phone.tapButton('Confirm – no changes');

  await phone.expectText(/published just now/);
  await expect(phone.getControl('tab', /stale/)).toBeHidden();
});

test('a key created in the app publishes as the automatic feed', async ({ openPhone }) => {
  const { manager, hospital } = await createWatchScenario();
  const phone = await openPhone(manager);
  await phone.openTab('Beds');
  await phone.tapButton('Automatic feed');
  await phone.tapButton('Create key');
  const token = await phone.getText(/^wlk_/).textContent();
  await phone.tapButton('Back');

  await publishStatus({ token }, hospital, { units: [{ bedType: 'icu', totalBeds: 10, openBeds: 7 }] });

  await phone.expectText(/by the automatic feed/);
  await expect(phone.getField('ICU open beds')).toHaveValue('7');
});

test('Demand counts the transfers that watch the hospital', async ({ openPhone }) => {
  const phone = await openPhone((await createWatchScenario()).manager);
  await phone.openTab('Beds');

  await phone.openTab('Demand');

  await phone.expectText('1watching you');
});

test('Nearby lists other hospitals and not the manager’s own', async ({ openPhone }) => {
  const { manager, origin } = await createWatchScenario();
  await seedHospital({ name: 'Summit Neighbor', origin, distanceKm: 35 });
  const phone = await openPhone(manager);
  await phone.openTab('Beds');

  await phone.openTab('Nearby');

  await expect(phone.getCard('Summit')).toHaveText([/Summit Neighbor25\.0 km/]);
});
