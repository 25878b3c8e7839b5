import { DEMO_BED_MANAGER } from './demoLogins';
import { createWatchScenario, publishStatus } from '../support/server';

async function openBeds(openPhone, manager) {
  const phone = await openPhone(manager);
  await phone.openTab('Beds');
  return phone;
}

async function visitBeds(openPhone) {
  const phone = await openBeds(openPhone, DEMO_BED_MANAGER);
  await phone.inspectState('beds', 'Confirm – no changes');
  await phone.chooseOption('Diverting');
  await phone.fillField('Reason', 'CT scanner down until 18:00');
  await phone.fillField('ICU open beds', '2');
  await phone.fillField('Step-down open beds', '12');
  await phone.inspectState('beds-invalid', /more than the 10 total/);
  await phone.tapButton('Edit units');
  await phone.inspectState('beds-units', 'No unit');
  await phone.tapButton('Close');
  await phone.getField('Transfer-center number').scrollIntoViewIfNeeded();
  await phone.inspectState('beds-specialties');
  await phone.openTab('Demand');
  await phone.inspectState('beds-demand', 'last 24 h');
  await phone.openTab('Nearby');
  await phone.inspectState('beds-nearby', /chance to accept/);
}

async function visitPublishQuestions(openPhone) {
  const units = ['icu', 'medSurg'].map((bedType) => ({ bedType, totalBeds: 10, openBeds: 3 }));
  const { manager, hospital } = await createWatchScenario({ units, ageMinutes: 300, diversion: 'diverting' });
  const phone = await openBeds(openPhone, manager);
  await phone.inspectState('beds-stale', /^Still diverting\?/);
  await phone.fillField('ICU open beds', '1');
  await phone.chooseOption('Closed');
  await phone.tapButton('Publish');
  await phone.inspectState('beds-closing-question', 'Close to all transfers?');
  await phone.tapButton('Publish as closed');
  await phone.inspectState('beds-stale-question', 'Are the other counts still right?');
  await publishStatus(manager, hospital, { units: [{ bedType: 'icu', totalBeds: 10, openBeds: 6 }] });
  await phone.tapButton('Yes');
  await phone.inspectState('beds-conflict', 'Someone else just published');
}

async function visitFirstPublish(openPhone) {
  const { manager } = await createWatchScenario({ isNotReporting: true });
  const phone = await openBeds(openPhone, manager);
  await phone.inspectState('beds-first-publish', /public directory/);
  await phone.fillField('ICU open beds', '2');
  await phone.setAirplaneMode(true);
  await phone.openTab('Demand');
  await phone.inspectState('beds-demand-offline', 'No connection');
  await phone.openTab('Status');
  await phone.tapButton('Publish');
  await phone.inspectState('beds-publish-failed', /^Not published/);
}

async function visitFeed(openPhone) {
  const { manager } = await createWatchScenario({ ageMinutes: 220 });
  const phone = await openBeds(openPhone, manager);
  await phone.inspectState('beds-reminder', /turn stale in/);
  await phone.tapButton('Automatic feed');
  await phone.inspectState('feed', 'No key yet');
  await phone.tapButton('Create key');
  await phone.inspectState('feed-new-key', /^wlk_/);
  await phone.tapButton('Revoke key');
  await phone.inspectState('feed-revoke', 'Revoke the key?');
}

export const bedsTours = {
  Beds: visitBeds,
  'the publish questions': visitPublishQuestions,
  'a first publish': visitFirstPublish,
  'Automatic feed': visitFeed,
};
