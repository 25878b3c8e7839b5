import { DEMO_ADMIN } from './demoLogins';
import { createWatchScenario, PROJECT_LABEL, publishStatus, sendRequest } from '../support/server';

async function visitProjectForm(openPhone) {
  const phone = await openPhone(DEMO_ADMIN);
  await phone.inspectState('projects', 'STEMI, ED bay 4');
  await phone.tapButton('New project');
  await phone.fillField('Label', 'ab');
  await phone.inspectState('project-form-invalid', '3–60 characters');
  await phone.openCard('Required specialty');
  await phone.inspectState('project-form-specialty', 'Cardiology');
  await phone.chooseOption('Cardiology');
  await phone.openCard('Origin');
  await phone.fillField('Origin city or hospital', 'Springfield');
  await phone.inspectState('project-form-origin', 'City · MO');
  await phone.fillField('Origin city or hospital', 'alder');
  await phone.openCard('Alder Creek Hospital');
  await phone.chooseOption('Emergent');
  await phone.fillField('Label', 'Chest pain MRN 0048213');
  await phone.inspectState('project-form-identifier-warning', /record number/);
  await phone.tapButton('Close');
  await phone.inspectState('project-form-discard', 'Discard your changes?');
}

async function visitProjectDetail(openPhone) {
  const phone = await openPhone(DEMO_ADMIN);
  await phone.openCard('STEMI');
  await phone.inspectState('project', /^Cardiologist paged/);
  await phone.openCard('Status');
  await phone.inspectState('project-status', 'Change status');
  await phone.tapButton('Close');
  await phone.openCard('Assigned to');
  await phone.inspectState('project-assign', 'Dana R.');
  await phone.tapButton('Close');
  await phone.tapButton('Project actions');
  await phone.inspectState('project-menu', 'Edit project');
  await phone.tapButton('Close project');
  await phone.inspectState('project-close', 'Close this project?');
  await phone.tapButton('Cancel');
  await phone.tapButton('Back');
  await phone.openCard('Hip fracture');
  await phone.inspectState('project-accepted', /^Bed on 3 West/);
  await phone.tapButton('Back');
  await phone.openCard('Burn');
  await phone.inspectState('project-closed', /^Direct admission/);
}

async function visitNoteEditor(openPhone) {
  const phone = await openPhone(DEMO_ADMIN);
  await phone.openCard('STEMI');
  await phone.openCard('Your note.*Private');
  await phone.inspectState('note-menu', 'Share with team');
  await phone.tapButton('Delete');
  await phone.inspectState('note-delete', 'Delete this note?');
  await phone.tapButton('Cancel');
  await phone.tapButton('Add note');
  await phone.inspectState('note-new', 'New note');
  await phone.openCard('Hospital');
  await phone.inspectState('note-hospital', 'Lakeview Medical Center');
  await phone.openCard('Lakeview');
  await phone.chooseOption('Accepted');
  await phone.inspectState('note-accepted', 'Accepting clinician');
  await phone.tapButton('Close');
  await phone.tapButton('Discard');
  await phone.tapButton('Call St. Brendan Regional Hospital');
  await phone.chooseOption('Declined');
  await phone.chooseOption('No bed');
  await phone.inspectState('note-after-call', 'How did the call go?');
}

async function visitSearch(openPhone) {
  const phone = await openPhone(DEMO_ADMIN);
  await phone.openTab('Search');
  await phone.inspectState('search-location-denied', 'Location is off');
  await phone.fillField('Origin city or hospital', 'alder');
  await phone.inspectState('search-origin-suggestions', 'Hospital · Alder Creek, NY');
  await phone.openCard('Alder Creek Hospital');
  await phone.inspectState('search-without-project', 'Best chance');
  await phone.tapButton('Filters');
  await phone.inspectState('search-filters', 'Maximum distance');
  await phone.chooseOption('10 km');
  await phone.getControl('switch', 'Open beds only').click();
  await phone.tapButton('Show hospitals');
  await phone.inspectState('search-empty', 'No hospitals match');
  await phone.tapButton('Turn off “Open beds only”');
  await phone.tapButton('Filters');
  await phone.chooseOption('100 km');
  await phone.chooseOption('Burn');
  await phone.tapButton('Show hospitals');
  await phone.inspectState('search-unconfirmed', 'Not confirmed – call to ask');
  await phone.openCard('Millbrook Falls');
  await phone.inspectState('hospital-unconfirmed', 'No estimate');
  await phone.tapButton('Log contact');
  await phone.inspectState('hospital-project-picker', 'STEMI, ED bay 4');
}

async function visitHospitalDetail(openPhone) {
  const phone = await openPhone(DEMO_ADMIN);
  await phone.openCard('STEMI');
  await phone.tapButton('Find hospitals');
  await phone.inspectState('search', /chance to accept/);
  await phone.openCard('St. Brendan');
  await phone.inspectState('hospital', 'last 24 h');
  await phone.getButton('Directions').scrollIntoViewIfNeeded();
  await phone.inspectState('hospital-contact');
  const stateNames = {
    Northgate: 'hospital-diverting',
    'Pine Valley': 'hospital-stale',
    Ashgrove: 'hospital-closed',
    Millbrook: 'hospital-not-reporting',
  };
  for (const [hospitalName, stateName] of Object.entries(stateNames)) {
    await phone.tapButton('Back');
    await phone.tapButton('Find a hospital by name');
    await phone.fillField('Hospital name', hospitalName);
    await phone.openCard(hospitalName);
    await phone.inspectState(stateName, 'Chance of acceptance');
  }
  await phone.tapButton('Back');
  await phone.tapButton('Find a hospital by name');
  await phone.fillField('Hospital name', 'zzzz');
  await phone.inspectState('search-by-name-empty', /^Nothing matches/);
}

async function visitAlerts(openPhone) {
  const demoPhone = await openPhone(DEMO_ADMIN);
  await demoPhone.openTab('Alerts');
  await demoPhone.inspectState('alerts', 'Now diverting');

  const { owner, manager, hospital, project } = await createWatchScenario();
  await sendRequest(owner, 'POST', `/projects/${project.id}/notes`, {
    text: 'Accepted.',
    hospitalId: hospital.id,
    outcome: 'accepted',
  });
  const phone = await openPhone(owner);
  await phone.enableNotifications();
  await phone.inspectState('alerts-empty', 'Watch a hospital to get alerts');
  await phone.openTab('Projects');
  await phone.openCard(PROJECT_LABEL);
  await publishStatus(manager, hospital, { diversion: 'diverting', diversionReason: 'At capacity' });
  await phone.inspectState('alerts-toast', 'Now diverting');
  await phone.getText('Now diverting').waitFor({ state: 'hidden' });
  await phone.inspectState('project-accepted-at-risk', /Call to confirm/);
  await phone.tapButton('Project actions');
  await phone.openCard('Share transfer record');
  await phone.inspectState('project-share-private-notes', 'Share 1 private call note first?');
}

export const transferTours = {
  'Project Form': visitProjectForm,
  'Project Detail': visitProjectDetail,
  'Note Editor': visitNoteEditor,
  Search: visitSearch,
  'Hospital Detail': visitHospitalDetail,
  Alerts: visitAlerts,
};
