import { addDays } from 'date-fns/addDays';

import Button from '../../components/basic/Button';
import BottomBar from '../../components/layout/BottomBar';
import ListRow from '../../components/layout/ListRow';
import RowCard from '../../components/layout/RowCard';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import ScrollContent from '../../components/layout/ScrollContent';
import { useConfirmedAction } from '../../components/overlays/useConfirmedAction';
import { DELETION_DELAY_DAYS } from '../../constants/accounts';
import { useAccountRequests } from '../../hooks/useAccount';
import { useNowMs } from '../../hooks/useRuntime';
import { formatDate } from '../../utils/time';

export default function DataDeletionScreen() {
  const deletionDate = formatDate(addDays(useNowMs(), DELETION_DELAY_DAYS));
  const request = useConfirmedAction(
    {
      title: 'Delete your data?',
      message: `You are signed out everywhere now, and your data is deleted on ${deletionDate}.`,
      confirmLabel: 'Delete my data',
      isDestructive: true,
    },
    useAccountRequests().requestDeletion,
  );
  return (
    <Screen>
      <ScreenHeader exit="back" title="Data deletion" />
      <ScrollContent>
        <RowCard>
          <ListRow
            icon="trash"
            title="What goes"
            description="Your name, e-mail address, password, private notes, alerts and signed-in devices."
          />
          <ListRow
            icon="people"
            title="What stays"
            description="Notes that you shared, shown as “former member”. Call outcomes, with no link to you. Your projects, which pass to the team admin."
          />
          <ListRow
            icon="calendar"
            title="When"
            description={`On ${deletionDate}. We confirm by e-mail. Until then you can sign in and cancel.`}
          />
        </RowCard>
      </ScrollContent>
      <BottomBar>
        <Button label="Request data deletion" variant="danger" isLoading={request.isPending} onPress={request.run} />
      </BottomBar>
    </Screen>
  );
}
