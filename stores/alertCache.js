import { invalidateKeys, replaceListItems, updatePages } from './queryCache';
import { queryKeys } from './queryKeys';
import { flattenPages } from '../api/paging';

// Transactions commit out of order, so a catch-up starts this long before the cursor.
const CURSOR_OVERLAP_MS = 60_000;

function listCachedAlerts(queryClient) {
  return flattenPages(queryClient.getQueryData(queryKeys.alerts())?.pages ?? []);
}

export function refetchAlerts(queryClient) {
  return invalidateKeys(queryClient, queryKeys.alerts());
}

function updateUnreadCount(queryClient, computeCount) {
  updatePages(queryClient, queryKeys.alerts(), (page) => ({ ...page, unreadCount: computeCount(page.unreadCount) }));
}

/** Adds or replaces alerts by id. An older version never replaces a newer one. */
export function upsertAlerts(queryClient, alerts) {
  const cachedAlertsById = new Map(listCachedAlerts(queryClient).map((alert) => [alert.id, alert]));
  const newerAlerts = alerts.filter(
    ({ id, updatedAt }) =>
      !cachedAlertsById.has(id) || Date.parse(updatedAt) > Date.parse(cachedAlertsById.get(id).updatedAt),
  );
  if (newerAlerts.length === 0) return;
  const ids = newerAlerts.map((alert) => alert.id);
  const countUnread = (candidates) => candidates.filter((alert) => alert && !alert.read).length;
  const unreadChange = countUnread(newerAlerts) - countUnread(ids.map((id) => cachedAlertsById.get(id)));
  // A list that failed to load may lack other alerts, and a fetch in progress may predate these and overwrite them.
  const { status, fetchStatus } = queryClient.getQueryState(queryKeys.alerts()) ?? {};
  const isListCurrent = status === 'success' && fetchStatus === 'idle';
  replaceListItems(queryClient, queryKeys.alerts(), ids, newerAlerts);
  updateUnreadCount(queryClient, (unreadCount) => unreadCount + unreadChange);
  if (!isListCurrent) refetchAlerts(queryClient);
}

/** Applies a successful `POST /alerts/read` to the cache. */
export function applyReadMark(queryClient, { id, updatedAt }, unreadCount) {
  const isMarked = (alert) => (!id || alert.id === id) && Date.parse(alert.updatedAt) <= Date.parse(updatedAt);
  updatePages(queryClient, queryKeys.alerts(), (page) => ({
    ...page,
    unreadCount,
    items: page.items.map((alert) => (isMarked(alert) ? { ...alert, read: true } : alert)),
  }));
  // `unreadCount` omits an alert that was raised while the response was in transit.
  refetchAlerts(queryClient);
}

/**
 * Returns the function that fetches the alerts missed while the socket was down. The cursor is the newest cached
 * `updatedAt`, so it does not depend on the phone's clock.
 */
export function createAlertCatchUp({ api, queryClient }) {
  // Set until every page has arrived, so that a later alert cannot move the cursor past the missed ones.
  let pendingCursorMs = null;
  return async function fetchMissedAlerts() {
    const cachedTimesMs = listCachedAlerts(queryClient).map((alert) => Date.parse(alert.updatedAt));
    if (cachedTimesMs.length === 0) {
      await refetchAlerts(queryClient);
      return;
    }
    pendingCursorMs ??= Math.max(...cachedTimesMs);
    const since = new Date(pendingCursorMs - CURSOR_OVERLAP_MS).toISOString();
    upsertAlerts(queryClient, (await api.listAllAlertsSince(since)).items);
    pendingCursorMs = null;
  };
}
