import { fetchAllPages } from './paging';

/** @typedef {import('./schema').components['schemas']} Schemas */

export function createAccountsApi(fetchJson) {
  return {
    /** @type {(body: Schemas['RegistrationInput']) => Promise<Schemas['Credentials']>} */
    registerUser: (body) => fetchJson('POST /auth/register', { body }),
    /** @type {(body: Schemas['SignInInput']) => Promise<Schemas['Credentials']>} */
    signIn: (body) => fetchJson('POST /auth/login', { body }),
    signOut: () => fetchJson('POST /auth/logout'),
    requestPasswordReset: (email) => fetchJson('POST /auth/password-reset', { body: { email } }),
    /** @type {(body: Schemas['PasswordResetInput']) => Promise<void>} */
    confirmPasswordReset: (body) => fetchJson('POST /auth/password-reset/confirm', { body }),
    /** @type {() => Promise<Schemas['User']>} */
    getProfile: () => fetchJson('GET /me'),
    /** @type {(body: Schemas['ProfilePatch']) => Promise<Schemas['User']>} */
    updateProfile: (body) => fetchJson('PATCH /me', { body }),
    setPushToken: (pushToken) => fetchJson('PUT /me/push-token', { body: { pushToken } }),
    /** @type {(body: Schemas['PasswordChangeInput']) => Promise<void>} */
    changePassword: (body) => fetchJson('PUT /me/password', { body }),
    /** @type {() => Promise<Schemas['SessionList']>} */
    listAllSessions: () => fetchAllPages((query) => fetchJson('GET /me/sessions', { query })),
    endSession: (id) => fetchJson('DELETE /me/sessions/:id', { path: { id } }),
    requestDeletion: () => fetchJson('POST /me/deletion'),
    cancelDeletion: () => fetchJson('DELETE /me/deletion'),
  };
}
