import EmptyState from './EmptyState';
import SkeletonCards from './SkeletonCards';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getErrorMessage, isRefusalError, isUnreachableError } from '../../utils/errors';
import Button from '../basic/Button';

function describeError(error) {
  if (isUnreachableError(error)) {
    return {
      icon: 'cloud-offline-outline',
      title: 'No connection',
      message: 'This isn’t saved on your phone yet. It loads once you’re back online.',
    };
  }
  return isRefusalError(error)
    ? { icon: 'lock-closed-outline', title: 'No access', message: getErrorMessage(error) }
    : { icon: 'alert-circle-outline', title: 'Couldn’t load this', message: getErrorMessage(error) };
}

/** What a query without usable data shows: its error with Retry, or skeleton cards. */
export default function QueryPlaceholder({ query, cardCount }) {
  const description = query.error && describeError(query.error);
  useAnnouncement(description?.title);
  if (!description) return <SkeletonCards cardCount={cardCount} />;
  return (
    <EmptyState {...description}>
      <Button label="Retry" icon="refresh" onPress={query.refetch} />
    </EmptyState>
  );
}
