// Arranges test data through the real API and the dev server's control routes.
import { randomUUID } from 'node:crypto';

import { test } from '@playwright/test';

import { API_URL } from './addresses';

const KM_PER_DEGREE = 111.195;
let originCount = 0;

export async function sendRequest(user, method, path, body) {
  const response = await fetch(API_URL + path, {
    method,
    headers: { 'Content-Type': 'application/json', ...(user && { Authorization: `Bearer ${user.token}` }) },
    body: body && JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
  return response.status === 204 ? null : response.json();
}

export function buildLogin() {
  return { email: `${randomUUID().slice(0, 8)}@hospital.example`, password: 'correct horse battery' };
}

export async function registerUser(displayName) {
  const login = buildLogin();
  const { token, user } = await sendRequest(null, 'POST', '/auth/register', {
    ...login,
    displayName,
    deviceName: 'Ward tablet',
  });
  return { ...login, id: user.id, token };
}

export async function createAdmin(displayName = 'Test Admin', teamName = 'Test Team') {
  const admin = await registerUser(displayName);
  const { inviteCode } = await sendRequest(admin, 'POST', '/teams/join', { teamName });
  return { ...admin, inviteCode };
}

export async function addMember({ inviteCode }, displayName = 'Test Member') {
  const member = await registerUser(displayName);
  await sendRequest(member, 'POST', '/teams/join', { inviteCode });
  return member;
}

/** Returns a position far from the demo region and from every other test's hospitals. */
export function allocateOrigin() {
  return { lat: 20 - 8 * test.info().workerIndex, lng: -175 + 6 * originCount++ };
}

/** Seeds an open hospital with cardiology and 3 of 10 ICU beds, `distanceKm` north of `origin`. */
export function seedHospital({ origin, distanceKm = 10, icu, ...overrides }) {
  return sendRequest(null, 'POST', '/dev/hospitals', {
    lat: origin.lat + distanceKm / KM_PER_DEGREE,
    lng: origin.lng,
    specialties: ['cardiology'],
    transferPhone: '+12025550142',
    units: [{ bedType: 'icu', totalBeds: 10, openBeds: 3, ...icu }],
    ...overrides,
  });
}

export async function createBedManager(hospital) {
  const manager = await createAdmin('Test Manager');
  await sendRequest(manager, 'POST', '/team/hospitals', { claimCode: hospital.claimCode });
  await sendRequest(manager, 'PUT', `/team/members/${manager.id}/bed-manager`, { hospitalId: hospital.id });
  return manager;
}

export const PROJECT_LABEL = 'STEMI, bay 4';

export async function createProject(user, origin, { watchedHospitals = [], ...overrides } = {}) {
  const project = await sendRequest(user, 'POST', '/projects', {
    label: PROJECT_LABEL,
    specialty: 'cardiology',
    bedType: 'icu',
    urgency: 'emergent',
    originLat: origin.lat,
    originLng: origin.lng,
    ...overrides,
  });
  for (const hospital of watchedHospitals) {
    await sendRequest(user, 'PUT', `/projects/${project.id}/watches/${hospital.id}`);
  }
  return project;
}

/** Returns a team whose project watches "Summit General", and that hospital's bed manager. */
export async function createWatchScenario(hospitalOverrides) {
  const origin = allocateOrigin();
  const hospital = await seedHospital({ name: 'Summit General', origin, ...hospitalOverrides });
  const owner = await createAdmin();
  const project = await createProject(owner, origin, { watchedHospitals: [hospital] });
  return {
    origin,
    hospital,
    project,
    owner,
    teammate: await addMember(owner),
    manager: await createBedManager(hospital),
  };
}

export function publishStatus(publisher, hospital, status) {
  return sendRequest(publisher, 'POST', `/hospitals/${hospital.id}/beds`, status);
}

export async function listPushBodies(user) {
  const pushes = await sendRequest(null, 'GET', '/dev/pushes');
  return pushes.filter((push) => push.userId === user.id).map((push) => push.body);
}

export async function listMails(email) {
  const mails = await sendRequest(null, 'GET', '/dev/mails');
  return mails.filter((mail) => mail.to === email);
}
