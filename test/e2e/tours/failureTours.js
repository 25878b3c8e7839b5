import { DEMO_ADMIN } from './demoLogins';
import { API_URL } from '../support/addresses';
import { createWatchScenario, PROJECT_LABEL } from '../support/server';

const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

const respondWithError = (status, code) => (route) =>
  route.fulfill({ status, headers: CORS_HEADERS, json: { error: { code, message: code } } });

const FAILURES = {
  loading: { handleRoute: () => {} },
  error: { handleRoute: respondWithError(500, 'internal'), expectedText: 'Couldn’t load this' },
  refused: { handleRoute: respondWithError(403, 'teamSuspended'), expectedText: 'No access' },
};

// Each data screen, with the API path that it loads and the steps that lead to it from Projects.
const DATA_SCREENS = {
  projects: { path: /^\/projects$/ },
  project: { path: /^\/projects\/./, cards: [PROJECT_LABEL] },
  search: { path: /^\/hospitals$/, cards: [PROJECT_LABEL, 'Find hospitals'] },
  hospital: { path: /^\/hospitals\/./, cards: [PROJECT_LABEL, 'Summit General'] },
  alerts: { path: /^\/alerts$/, tab: 'Alerts' },
  beds: { path: /^\/hospitals\/./, tab: 'Beds', role: 'manager' },
  devices: { path: /^\/me\/sessions$/, tab: 'Account', cards: ['Password and devices'] },
};

function createFailureTour(failureName) {
  const { handleRoute, expectedText } = FAILURES[failureName];
  return async (openPhone) => {
    const scenario = await createWatchScenario();
    for (const [screenName, { path, tab = 'Projects', cards = [], role = 'owner' }] of Object.entries(DATA_SCREENS)) {
      const phone = await openPhone();
      await phone.page.route((url) => url.origin === API_URL && path.test(url.pathname), handleRoute);
      await phone.signIn(scenario[role]);
      await phone.openTab(tab);
      for (const card of cards) await phone.openCard(card);
      await phone.inspectState(`state-${failureName}-${screenName}`, expectedText);
      await phone.page.close();
    }
  };
}

async function visitOffline(openPhone) {
  const phone = await openPhone(DEMO_ADMIN);
  await phone.openTab('Search');
  await phone.fillField('Origin city or hospital', 'Alder Creek');
  await phone.expectText('Hospital · Alder Creek, NY');
  await phone.openTab('Projects');
  await phone.openCard('STEMI');
  await phone.expectText(/^Cardiologist paged/);
  await phone.tapButton('Find hospitals');
  await phone.expectText(/chance to accept/);

  await phone.setAirplaneMode(true);
  await phone.openCard('Maximum distance');
  await phone.chooseOption('250 km');
  await phone.inspectState('offline-search-partial', /hospitals may be missing/);
  await phone.tapButton('Back');
  await phone.addNote('Ground crew can leave at 15:00.');
  await phone.inspectState('offline-project', 'pending sync');
  await phone.tapButton('Back');
  await phone.inspectState('offline-projects', '1 note waiting to sync');
  await phone.openCard('Preterm');
  await phone.inspectState('offline-not-cached', 'No connection');
  await phone.tapButton('Back');
  await phone.openTab('Search');
  await phone.openCard('Alder Creek Hospital');
  await phone.inspectState('offline-search-nearest', /nearest hospitals/);
  await phone.openTab('Alerts');
  await phone.inspectState('offline-alerts', /^Offline – data/);
  await phone.openTab('Account');
  await phone.tapButton('Sign out');
  await phone.inspectState('offline-sign-out', 'Sign out with 1 unsent note?');
}

async function visitRefusedNote(openPhone) {
  const phone = await openPhone((await createWatchScenario()).owner);
  await phone.openCard(PROJECT_LABEL);
  await phone.inspectState('project-without-notes', 'No notes yet');
  await phone.page.route('**/notes', respondWithError(403, 'teamRequired'));
  await phone.addNote('Ground crew can leave at 15:00.');
  await phone.inspectState('note-not-sent', 'not sent');
  await phone.tapButton('Back');
  await phone.tapButton('Review');
  await phone.inspectState('note-unsent-list', 'not sent');
  await phone.openCard('Your note');
  await phone.inspectState('note-not-sent-menu', 'Try again');
}

async function visitRecovery(openPhone) {
  const phone = await openPhone();
  await phone.page.route(`${API_URL}/projects?*`, (route) =>
    route.fulfill({ headers: CORS_HEADERS, json: { items: [{ id: 'malformed' }] } }),
  );
  await phone.submitSignIn(DEMO_ADMIN);
  await phone.inspectState('state-recovery', 'Reopen Wardline');
}

export const failureTours = {
  loading: createFailureTour('loading'),
  'a server error': createFailureTour('error'),
  'a refusal': createFailureTour('refused'),
  'offline use': visitOffline,
  'a refused note': visitRefusedNote,
  'a rendering error': visitRecovery,
};
