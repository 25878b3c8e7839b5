/** @typedef {import('./schema').components['schemas']} Schemas */

export function createTeamApi(fetchJson) {
  return {
    /** @type {(body: Schemas['JoinTeamInput']) => Promise<Schemas['Team']>} */
    joinTeam: (body) => fetchJson('POST /teams/join', { body }),
    /** @type {() => Promise<Schemas['Team']>} */
    getTeam: () => fetchJson('GET /team'),
    /** @type {() => Promise<Schemas['Team']>} */
    replaceInviteCode: () => fetchJson('POST /team/invite-code'),
    sendInvitation: (email) => fetchJson('POST /team/invitations', { body: { email } }),
    /** @type {(claimCode: string) => Promise<Schemas['Hospital']>} */
    claimHospital: (claimCode) => fetchJson('POST /team/hospitals', { body: { claimCode } }),
    removeMember: (id) => fetchJson('DELETE /team/members/:id', { path: { id } }),
    makeAdmin: (id) => fetchJson('PUT /team/members/:id/admin', { path: { id } }),
    requestBedManagerAccess: (hospitalId) => fetchJson('POST /me/bed-manager-request', { body: { hospitalId } }),
    approveBedManager: (id, hospitalId) =>
      fetchJson('PUT /team/members/:id/bed-manager', { path: { id }, body: { hospitalId } }),
    revokeBedManager: (id) => fetchJson('DELETE /team/members/:id/bed-manager', { path: { id } }),
  };
}
