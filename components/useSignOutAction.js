import { useAccountRequests } from '../hooks/useAccount';
import { useUnsentNotes } from '../hooks/useNotes';
import { formatCount } from '../utils/text';
import { useConfirmedAction } from './overlays/useConfirmedAction';

export function useSignOutAction() {
  const { signOut } = useAccountRequests();
  const unsentCount = useUnsentNotes().length;
  const question =
    unsentCount > 0
      ? {
          title: `Sign out with ${formatCount(unsentCount, 'unsent note')}?`,
          message: 'Unsent notes stay encrypted on this phone. Nobody gets them until you sign in here again.',
          isDestructive: true,
        }
      : { title: 'Sign out?', message: 'You’ll stop getting alerts on this phone.' };
  return useConfirmedAction({ ...question, confirmLabel: 'Sign out' }, signOut);
}
