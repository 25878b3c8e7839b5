import { createAccountsApi } from './accounts';
import { createAlertsApi } from './alerts';
import { createClient } from './client';
import { createDirectoryApi } from './directory';
import { createHospitalsApi } from './hospitals';
import { createNotesApi } from './notes';
import { createProjectsApi } from './projects';
import { createTeamApi } from './team';

export function createApi(clientOptions) {
  const sendRequest = createClient(clientOptions);
  const fetchJson = async (operation, options) => (await sendRequest(operation, options)).data;
  return {
    checkReadiness: () => fetchJson('GET /readyz'),
    ...createAccountsApi(fetchJson),
    ...createAlertsApi(fetchJson),
    ...createDirectoryApi(sendRequest),
    ...createHospitalsApi(fetchJson),
    ...createNotesApi(fetchJson),
    ...createProjectsApi(fetchJson),
    ...createTeamApi(fetchJson),
  };
}
