import {
  addMember,
  allocateOrigin,
  createAdmin,
  createBedManager,
  createProject,
  publishStatus,
  seedHospital,
  sendRequest,
} from '../support/server';

const HOSPITAL_NAME = 'Brothers of the Southern Bays Memorial Hospital and Regional Medical Center at Willow River';
const LABEL = 'Polytrauma with bilateral femur fractures, resuscitation bay';
const DISPLAY_NAME = 'Overnight Interfacility Transfer Coordinator for the Region';
const TEAM_NAME = 'Northern Lakes Regional Emergency Medicine and Transfer Desk';
const NOTE_TEXT = 'Receiving team wants imaging pushed ahead and three units of blood on board. '
  .repeat(27)
  .slice(0, 2000);
const MEMBER_COUNT = 50;

async function visitLongestTransfer(openPhone) {
  const origin = allocateOrigin();
  const icu = { totalBeds: 999, openBeds: 999, acceptedCount: 400, earlierOpenBeds: [400, 0] };
  const hospital = await seedHospital({
    name: HOSPITAL_NAME,
    city: 'Saratoga Springs',
    state: 'NY',
    traumaLevel: 'III',
    hasHelipad: true,
    ageMinutes: 300,
    origin,
    icu,
  });
  const owner = await createAdmin(DISPLAY_NAME, TEAM_NAME);
  const manager = await createBedManager(hospital);
  const project = await createProject(owner, origin, { label: LABEL, originName: HOSPITAL_NAME });
  const createdAt = new Date(Date.now() - 20 * 60 * 1000);
  await sendRequest(owner, 'POST', `/projects/${project.id}/notes`, {
    text: NOTE_TEXT,
    visibility: 'team',
    hospitalId: hospital.id,
    outcome: 'pending',
    createdAt,
  });
  await publishStatus(manager, hospital, { diversion: 'diverting', diversionReason: NOTE_TEXT.slice(0, 200) });

  const phone = await openPhone(owner);
  await phone.inspectState('longest-projects', LABEL);
  await phone.openTab('Alerts');
  await phone.inspectState('longest-alerts', 'Now diverting');
  await phone.openTab('Projects');
  await phone.openCard(LABEL);
  await phone.inspectState('longest-project', /^Receiving team/);
  await phone.openCard('Your note');
  await phone.tapButton('Edit');
  await phone.inspectState('longest-note-editor', '2,000/2,000');
  await phone.tapButton('Close');
  await phone.tapButton('Find hospitals');
  await phone.inspectState('longest-search', '999');
  await phone.openCard(HOSPITAL_NAME);
  await phone.inspectState('longest-hospital', 'last 24 h');

  const managerPhone = await openPhone(manager);
  await managerPhone.openTab('Beds');
  await managerPhone.inspectState('longest-beds', 'Open beds');
  await managerPhone.openTab('Demand');
  await managerPhone.inspectState('longest-demand', 'last 24 h');
}

async function visitLargeTeam(openPhone) {
  const admin = await createAdmin(DISPLAY_NAME, TEAM_NAME);
  for (let number = 2; number <= MEMBER_COUNT; number++) await addMember(admin, `Member ${number}`);
  const phone = await openPhone(admin);
  await phone.openTab('Account');
  await phone.inspectState('longest-account', TEAM_NAME);
  await phone.openCard('Members');
  await phone.inspectState('longest-members', '50 members');
}

export const extremeContentTours = { 'the longest content': visitLongestTransfer, 'a team of 50': visitLargeTeam };
