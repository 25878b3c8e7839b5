import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOnline, useNowMs, useRuntime } from '../../hooks/useRuntime';
import { isUnreachableError } from '../../utils/errors';
import { formatRecentTime } from '../../utils/time';
import Banner from '../basic/Banner';

/** Says how old the query's data is whenever it cannot be refreshed. `fetchedAtMs` is on the phone's clock. */
export default function OfflineBanner({ query, fetchedAtMs = query.dataUpdatedAt }) {
  const { clockStore } = useRuntime();
  const nowMs = useNowMs();
  const isOffline = !useIsOnline() || isUnreachableError(query.error);
  const time = formatRecentTime(fetchedAtMs + clockStore.getState().offsetMs, nowMs);
  const message = isOffline || query.error ? `${isOffline ? 'Offline' : 'Couldn’t refresh'} – data from ${time}` : null;
  useAnnouncement(message);
  return (
    message && (
      <Banner
        isFullWidth
        tone="inverse"
        icon="cloud-offline-outline"
        message={message}
        actionLabel="Retry"
        onAction={query.refetch}
      />
    )
  );
}
