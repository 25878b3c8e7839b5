import { invalidateKeys, replaceListItems, updatePages } from './queryCache';
import { queryKeys } from './queryKeys';
import { flattenPages } from '../api/paging';

// Transactions commit out of order, so a catch-up starts this long before the cursor.
const CURSOR_OVERLAP_MS = 60_000;

function indexCachedAlerts(queryClient) {
  const pages = queryClient.getQueryData(queryKeys.alerts())?.pages ?? [];
  return new Map(flattenPages(pages).map((alert) => [alert.id, alert]));
}

function updateUnreadCount(queryClient, computeCount) {
  updatePages(queryClient, queryKeys.alerts(), (page) => ({ ...page, unreadCount: computeCount(page.unreadCount) }));
}

/** Adds or replaces alerts by id. An older version never replaces a newer one. */
export function upsertAlerts(queryClient, alerts) {
  const cachedAlertsById = indexCachedAlerts(queryClient);
  const newerAlerts = alerts.filter(
    ({ id, updatedAt }) =>
      !cachedAlertsById.has(id) || Date.parse(updatedAt) > Date.parse(cachedAlertsById.get(id).updatedAt),
  );
  const ids = newerAlerts.map((alert) => alert.id);
  const countUnread = (candidates) => candidates.filter((alert) => alert && !alert.read).length;
  const unreadChange = countUnread(newerAlerts) - countUnread(ids.map((id) => cachedAlertsById.get(id)));
  replaceListItems(queryClient, queryKeys.alerts(), ids, newerAlerts);
  updateUnreadCount(queryClient, (unreadCount) => unreadCount + unreadChange);
  // A fetch in progress may have been answered before these alerts existed, and would overwrite them.
  if (ids.length > 0 && queryClient.isFetching({ queryKey: queryKeys.alerts() }))
    invalidateKeys(queryClient, queryKeys.alerts());
}

/** Applies a successful `POST /alerts/read` to the cache. */
export function applyReadMark(queryClient, { id, updatedAt }, unreadCount) {
  const isMarked = (alert) => (!id || alert.id === id) && Date.parse(alert.updatedAt) <= Date.parse(updatedAt);
  updatePages(queryClient, queryKeys.alerts(), (page) => ({
    ...page,
    unreadCount,
    items: page.items.map((alert) => (isMarked(alert) ? { ...alert, read: true } : alert)),
  }));
}

/**
 * Returns the function that fetches the alerts missed while the socket was down. The cursor starts at the time
 * when the app first loads the list, and advances only when every page has arrived.
 */
export function createAlertCatchUp({ api, queryClient, getServerTimeMs }) {
  let cursorMs = getServerTimeMs();
  return async function fetchMissedAlerts() {
    const startTimeMs = getServerTimeMs();
    const since = new Date(Math.min(cursorMs, startTimeMs) - CURSOR_OVERLAP_MS).toISOString();
    upsertAlerts(queryClient, (await api.listAllAlertsSince(since)).items);
    cursorMs = startTimeMs;
  };
}
