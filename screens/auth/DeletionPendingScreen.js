import { addDays } from 'date-fns/addDays';

import AuthLayout from './AuthLayout';
import Button from '../../components/basic/Button';
import { DELETION_DELAY_DAYS } from '../../constants/accounts';
import { useAccountRequests } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useCurrentUser } from '../../hooks/useRuntime';
import { formatDate } from '../../utils/time';

export default function DeletionPendingScreen() {
  const requests = useAccountRequests();
  const cancelDeletion = useAction(requests.cancelDeletion);
  const signOut = useAction(requests.signOut);
  const deletionDate = formatDate(addDays(useCurrentUser().deletionRequestedAt, DELETION_DELAY_DAYS));

  return (
    <AuthLayout
      title="Keep your account?"
      introduction={`As you asked, your profile and private notes will be deleted on ${deletionDate}. Cancel the request to use Wardline again.`}
    >
      <Button
        label="Cancel deletion"
        variant="gradient"
        isLoading={cancelDeletion.isPending}
        onPress={cancelDeletion.run}
      />
      <Button label="Sign out" variant="secondary" isLoading={signOut.isPending} onPress={signOut.run} />
    </AuthLayout>
  );
}
