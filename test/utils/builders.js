export const NOW_MS = new Date(2026, 2, 10, 14, 0).getTime();

export const getPastTime = (minuteCount) => new Date(NOW_MS - minuteCount * 60_000).toISOString();

export function buildMatch({ percent = 50, ...overrides } = {}) {
  return {
    id: 'lakeview',
    distanceKm: 10,
    diversion: 'open',
    specialties: ['trauma'],
    openBeds: 3,
    statusUpdatedAt: getPastTime(10),
    bedsUpdatedAt: getPastTime(10),
    isUnconfirmed: false,
    probability: { percent, stalePercent: Math.round(percent / 2), isStale: false },
    ...overrides,
  };
}

export function buildUnit(overrides) {
  return { bedType: 'icu', totalBeds: 10, openBeds: 3, updatedAt: getPastTime(10), ...overrides };
}

export function buildHospital(overrides) {
  return {
    version: 7,
    diversion: 'open',
    diversionReason: null,
    specialties: ['trauma'],
    transferPhone: '+12025550142',
    isMainLine: false,
    statusUpdatedAt: getPastTime(10),
    units: [buildUnit()],
    ...overrides,
  };
}

export function buildNote(overrides) {
  return {
    id: 'note-1',
    projectId: 'project-1',
    authorName: 'Dana R.',
    text: 'Family informed.',
    visibility: 'private',
    hospitalId: null,
    hospitalName: null,
    outcome: null,
    declineReason: null,
    acceptingClinicianName: null,
    createdAt: getPastTime(5),
    editedAt: null,
    ...overrides,
  };
}

export function buildProject(overrides) {
  return {
    label: 'Bay 4 trauma',
    specialty: 'trauma',
    bedType: 'icu',
    urgency: 'urgent',
    status: 'searching',
    originName: 'Oneonta, NY',
    createdAt: getPastTime(30),
    acceptance: null,
    contacts: [],
    watchedHospitals: [],
    ...overrides,
  };
}
