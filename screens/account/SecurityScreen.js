import PasswordSheet from './PasswordSheet';
import LinkButton from '../../components/basic/LinkButton';
import ListRow from '../../components/layout/ListRow';
import RowCard from '../../components/layout/RowCard';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import ScrollContent from '../../components/layout/ScrollContent';
import SectionTitle from '../../components/layout/SectionTitle';
import { useConfirmedAction } from '../../components/overlays/useConfirmedAction';
import QueryContent from '../../components/states/QueryContent';
import { colors } from '../../constants/theme';
import { useAccountRequests, useSessions } from '../../hooks/useAccount';
import { useShowOverlay } from '../../hooks/useOverlay';
import { useNowMs } from '../../hooks/useRuntime';
import { formatDataAge } from '../../utils/time';

function SessionRow({ session }) {
  const nowMs = useNowMs();
  const { endOtherSession } = useAccountRequests();
  const deviceName = session.deviceName || 'Unknown device';
  const end = useConfirmedAction(
    {
      title: 'Sign out this device?',
      message: `${deviceName} loses access at once.`,
      confirmLabel: 'Sign out',
      isDestructive: true,
    },
    () => endOtherSession(session.id),
  );
  return (
    <ListRow
      icon="phone-portrait-outline"
      title={deviceName}
      description={session.isCurrent ? 'This device' : `Last used ${formatDataAge(session.lastUsedAt, nowMs)}`}
    >
      {!session.isCurrent && (
        <LinkButton
          label="Sign out"
          aria-label={`Sign out ${deviceName}`}
          color={colors.errorText}
          isLoading={end.isPending}
          onPress={end.run}
        />
      )}
    </ListRow>
  );
}

export default function SecurityScreen() {
  const query = useSessions();
  const showOverlay = useShowOverlay();

  const renderSettings = ({ items: sessions }) => (
    <ScrollContent onRefresh={query.refetch}>
      <RowCard>
        <ListRow icon="key" title="Change password" hasChevron onPress={() => showOverlay(PasswordSheet)} />
      </RowCard>
      <SectionTitle title="Signed-in devices" />
      <RowCard>
        {sessions.map((session) => (
          <SessionRow key={session.id} session={session} />
        ))}
      </RowCard>
    </ScrollContent>
  );

  return (
    <Screen>
      <ScreenHeader exit="back" title="Password and devices" />
      <QueryContent query={query}>{renderSettings}</QueryContent>
    </Screen>
  );
}
