import { randomUUID } from 'node:crypto';

const TEAM_ID = randomUUID();

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const ORIGIN = { lat: 42.45, lng: -75.06 };

/** Returns a server timestamp. `jest.now()` is the server's clock, and `Date.now()` is the phone's. */
export function getTimestamp(ageMs = 0) {
  return new Date(jest.now() - ageMs).toISOString();
}

export function buildUser(overrides) {
  return {
    id: randomUUID(),
    displayName: 'Dana Reyes',
    email: 'dana@example.org',
    role: 'coordinator',
    teamId: TEAM_ID,
    hospitalId: null,
    requestedHospitalId: null,
    pushScope: 'all',
    isPushAvailable: true,
    isReminderMailEnabled: true,
    deletionRequestedAt: null,
    ...overrides,
  };
}

export function buildTeam() {
  return { id: TEAM_ID, name: 'Valley ED', createdBy: null, createdAt: getTimestamp(), members: [], hospitals: [] };
}

export function buildProject(overrides) {
  return {
    id: randomUUID(),
    teamId: TEAM_ID,
    ownerId: null,
    assigneeId: null,
    assigneeName: null,
    label: 'STEMI bay 4',
    specialty: 'cardiology',
    bedType: 'icu',
    urgency: 'urgent',
    originLat: ORIGIN.lat,
    originLng: ORIGIN.lng,
    originName: 'Oneonta, NY',
    originHospitalId: null,
    status: 'searching',
    watchCount: 0,
    latestContact: null,
    acceptance: null,
    createdAt: getTimestamp(30 * MINUTE_MS),
    updatedAt: getTimestamp(5 * MINUTE_MS),
    contacts: [],
    watchedHospitals: [],
    ...overrides,
  };
}

export function buildNote(overrides) {
  return {
    id: randomUUID(),
    projectId: randomUUID(),
    authorId: randomUUID(),
    authorName: 'Sam Okafor',
    text: 'Family is informed.',
    visibility: 'private',
    hospitalId: null,
    hospitalName: null,
    outcome: null,
    declineReason: null,
    acceptingClinicianName: null,
    createdAt: getTimestamp(),
    editedAt: null,
    ...overrides,
  };
}

export function buildDirectoryEntry(overrides) {
  return {
    id: randomUUID(),
    name: 'Lakeside Medical',
    type: 'general',
    city: 'Cooperstown',
    state: 'NY',
    lat: 42.7,
    lng: -74.92,
    transferPhone: '+16075550142',
    ...overrides,
  };
}

export function buildProbability(overrides) {
  return {
    percent: 70,
    stalePercent: 35,
    basePercent: 70,
    acceptedCount: 6,
    declinedCount: 2,
    bedFactor: 1,
    staleBedFactor: 0.5,
    diversionFactor: 1,
    hasSpecialty: true,
    isLowConfidence: false,
    isStale: false,
    ...overrides,
  };
}

function buildHospitalSummary() {
  return {
    ...buildDirectoryEntry(),
    isMainLine: false,
    specialties: ['cardiology'],
    diversion: 'open',
    diversionReason: null,
    statusUpdatedAt: getTimestamp(12 * MINUTE_MS),
    isUnconfirmed: false,
    probability: buildProbability(),
  };
}

export function buildMatch(overrides) {
  const summary = buildHospitalSummary();
  return { ...summary, distanceKm: 30.1, openBeds: 3, bedsUpdatedAt: summary.statusUpdatedAt, ...overrides };
}

/** Each element of `units` holds the overrides of one unit. */
export function buildHospital({ units = [{}], ...overrides } = {}) {
  const summary = { ...buildHospitalSummary(), ...overrides };
  return {
    address: '1 Lake Road',
    traumaLevel: null,
    hasHelipad: false,
    diversionChangedAt: null,
    version: 1,
    ...summary,
    units: units.map((unitOverrides) => ({
      id: randomUUID(),
      hospitalId: summary.id,
      bedType: 'icu',
      totalBeds: 10,
      openBeds: 3,
      updatedAt: summary.statusUpdatedAt,
      ...unitOverrides,
    })),
  };
}

export function buildAlert(overrides) {
  return {
    id: randomUUID(),
    userId: randomUUID(),
    hospitalId: randomUUID(),
    hospitalName: 'Lakeside Medical',
    projectId: randomUUID(),
    projectLabel: 'STEMI bay 4',
    kind: 'diversionChanged',
    title: 'Now diverting',
    before: 'Open, 3 ICU beds',
    after: 'Diverting, 3 ICU beds',
    diversion: 'diverting',
    canAccept: false,
    read: false,
    createdAt: getTimestamp(2 * MINUTE_MS),
    updatedAt: getTimestamp(2 * MINUTE_MS),
    ...overrides,
  };
}
