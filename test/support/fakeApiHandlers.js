import { randomUUID } from 'node:crypto';

import { buildNote, buildTeam, getTimestamp, HOUR_MS } from './fixtures';

/** A handler throws this to answer with an error response. */
export class ApiFailure extends Error {
  constructor(status, code) {
    super(`failure ${status} (${code})`);
    Object.assign(this, { status, code });
  }
}

function findById(items, id) {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new ApiFailure(404, 'notFound');
  return item;
}

function selectPage(items, { offset = 0, limit = 50 }) {
  const endIndex = Number(offset) + Number(limit);
  return { items: items.slice(Number(offset), endIndex), hasMore: endIndex < items.length };
}

const returnNoContent = () => undefined;

/** Returns the handlers by operation id. They read and write the fixtures in `data`, and apply no business rule. */
export function createHandlers(data) {
  const countUnreadAlerts = () => data.alerts.filter((alert) => !alert.read).length;

  return {
    getReadiness: () => ({ status: 'ok' }),
    signIn({ body }) {
      const user = data.users.find(({ email }) => email === body.email);
      if (!user) throw new ApiFailure(401, 'invalidCredentials');
      const token = randomUUID();
      data.usersByToken.set(token, user);
      return { token, user };
    },
    signOut: returnNoContent,
    getProfile: ({ user }) => user,
    setPushToken: returnNoContent,
    getTeam: buildTeam,

    listProjects: ({ query }) => selectPage(data.projects, query),
    getProject: ({ path }) => findById(data.projects, path.id),
    updateProject: ({ path, body }) => Object.assign(findById(data.projects, path.id), body),
    watchHospital: returnNoContent,

    listNotes: ({ path, query }) =>
      selectPage(data.notes.filter((note) => note.projectId === path.id).reverse(), query),
    createNote({ path, body, user }) {
      const isReplay = data.notes.some((note) => note.id === body.id);
      if (!isReplay) data.notes.push(buildNote({ ...body, projectId: path.id, authorId: user.id }));
      return findById(data.notes, body.id);
    },
    updateNote: ({ path, body }) => Object.assign(findById(data.notes, path.noteId), body),

    searchHospitals: ({ query }) => ({ ...selectPage(data.matches, query), totalCount: data.matches.length }),
    getHospital: ({ path }) => findById(data.hospitals, path.id),
    publishStatus({ path, body: { units, diversion, diversionReason, specialties } }) {
      const hospital = findById(data.hospitals, path.id);
      for (const unit of hospital.units) {
        const input = units.find(({ bedType }) => bedType === unit.bedType);
        if (input) Object.assign(unit, input, { updatedAt: getTimestamp() });
      }
      return Object.assign(hospital, { diversion, diversionReason, specialties, version: hospital.version + 1 });
    },
    getDemand: () => ({
      openBeds: 3,
      watchCount: 6,
      pendingCount: 2,
      acceptedCount: 0,
      declinedCount: 0,
      declineReasons: [],
    }),
    getBedHistory: () => ({ from: getTimestamp(24 * HOUR_MS), to: getTimestamp(), items: [] }),
    getDirectory: () => ({ items: data.directory }),

    listAlerts({ query }) {
      const alerts = data.alerts.filter((alert) => !query.since || alert.updatedAt > query.since);
      return { ...selectPage(alerts, query), unreadCount: countUnreadAlerts() };
    },
    markAlertsRead({ body }) {
      data.alerts = data.alerts.map((alert) => (!body.id || alert.id === body.id ? { ...alert, read: true } : alert));
      return { unreadCount: countUnreadAlerts() };
    },
  };
}
