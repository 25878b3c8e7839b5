import { readFileSync } from 'node:fs';

import { parse } from 'yaml';

import { createAccountsApi } from '../../api/accounts';
import { createAlertsApi } from '../../api/alerts';
import { createHospitalsApi } from '../../api/hospitals';
import { createNotesApi } from '../../api/notes';
import { createProjectsApi } from '../../api/projects';
import { createTeamApi } from '../../api/team';
import { PUSH_SCOPES, ROLE_LABELS } from '../../constants/accounts';
import {
  BED_TYPE_LABELS,
  DIVERSIONS,
  HOSPITAL_TYPE_LABELS,
  SORT_LABELS,
  SPECIALTY_LABELS,
} from '../../constants/hospitals';
import { DECLINE_REASON_LABELS, OUTCOMES, PROJECT_STATUSES, URGENCIES, VISIBILITIES } from '../../constants/projects';

const { components, paths } = parse(readFileSync(require.resolve('../../server/openapi.yaml'), 'utf8'));

describe('label maps', () => {
  it.each([
    ['BedType', BED_TYPE_LABELS],
    ['DeclineReason', DECLINE_REASON_LABELS],
    ['Diversion', DIVERSIONS],
    ['HospitalType', HOSPITAL_TYPE_LABELS],
    ['Outcome', OUTCOMES],
    ['ProjectStatus', PROJECT_STATUSES],
    ['PushScope', PUSH_SCOPES],
    ['Role', ROLE_LABELS],
    ['SearchSort', SORT_LABELS],
    ['Specialty', SPECIALTY_LABELS],
    ['Urgency', URGENCIES],
    ['Visibility', VISIBILITIES],
  ])('have the values of %s in openapi.yaml', (schemaName, labels) => {
    expect(new Set(Object.keys(labels))).toEqual(new Set(components.schemas[schemaName].enum.filter(Boolean)));
  });
});

describe('API functions', () => {
  const fetchJson = jest.fn(async () => ({ items: [], hasMore: false }));
  const apiFunctions = [
    createAccountsApi,
    createAlertsApi,
    createHospitalsApi,
    createNotesApi,
    createProjectsApi,
    createTeamApi,
  ].flatMap((createResourceApi) => Object.entries(createResourceApi(fetchJson)));
  const maskParameters = (route) => route.replace(/:\w+|{\w+}/g, '*');
  const documentedOperations = Object.entries(paths).flatMap(([route, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${maskParameters(route)}`),
  );

  it.each(apiFunctions)('%s calls an operation of openapi.yaml', async (_, callApi) => {
    await callApi({});

    expect(documentedOperations).toContain(maskParameters(fetchJson.mock.lastCall[0]));
  });
});
