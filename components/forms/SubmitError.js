import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getErrorMessage } from '../../utils/errors';
import Banner from '../basic/Banner';

export default function SubmitError({ error }) {
  const message = error && getErrorMessage(error);
  useAnnouncement(message);
  return message && <Banner tone="danger" icon="alert-circle" message={message} />;
}
