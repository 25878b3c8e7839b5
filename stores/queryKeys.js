/** A shorter key is the prefix of the longer ones, so invalidating it invalidates them all. */
export const queryKeys = {
  profile: () => ['profile'],
  team: () => ['team'],
  sessions: () => ['sessions'],
  alerts: () => ['alerts'],
  projectLists: () => ['projects'],
  projectList: (scope) => ['projects', scope],
  projectDetails: () => ['project'],
  project: (projectId) => ['project', projectId],
  notes: (projectId) => ['notes', projectId],
  searches: () => ['search'],
  search: (params) => ['search', params],
  hospitalData: (hospitalId) => ['hospital', hospitalId],
  hospital: (hospitalId, need) => ['hospital', hospitalId, 'detail', need?.bedType ?? null, need?.specialty ?? null],
  demand: (hospitalId, bedType) => ['hospital', hospitalId, 'demand', bedType],
  bedHistory: (hospitalId, bedType) => ['hospital', hospitalId, 'history', bedType],
  device: (name) => ['device', name],
};
