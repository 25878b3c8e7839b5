import OfflineBanner from './OfflineBanner';
import QueryPlaceholder from './QueryPlaceholder';
import { isRefusalError } from '../../utils/errors';
import ScrollContent from '../layout/ScrollContent';

/** Gives a screen its loading, error, refused and offline states. `children` renders the data. */
export default function QueryContent({ query, children: renderData }) {
  if (!query.data || isRefusalError(query.error)) {
    return (
      <ScrollContent>
        <QueryPlaceholder query={query} />
      </ScrollContent>
    );
  }
  return (
    <>
      <OfflineBanner query={query} />
      {renderData(query.data)}
    </>
  );
}
