/** The names of the entries in a user's encrypted storage. */
export const STORAGE_NAMES = {
  profile: 'profile',
  queryCache: 'queryCache',
  preferences: 'preferences',
  noteQueue: 'noteQueue',
  noteDraft: 'noteDraft',
};
