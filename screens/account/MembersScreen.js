import AccessRequestCard from './AccessRequestCard';
import { useMemberMenu } from './useMemberMenu';
import AppText from '../../components/basic/AppText';
import Avatar from '../../components/basic/Avatar';
import Badge from '../../components/basic/Badge';
import Icon from '../../components/basic/Icon';
import LinkButton from '../../components/basic/LinkButton';
import Card from '../../components/layout/Card';
import CardList from '../../components/layout/CardList';
import Column from '../../components/layout/Column';
import Row from '../../components/layout/Row';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import SectionTitle from '../../components/layout/SectionTitle';
import { useConfirmedAction } from '../../components/overlays/useConfirmedAction';
import QueryContent from '../../components/states/QueryContent';
import { ROLE_LABELS } from '../../constants/accounts';
import { colors } from '../../constants/theme';
import { useCurrentUser } from '../../hooks/useRuntime';
import { useTeam, useTeamRequests } from '../../hooks/useTeam';
import { formatCount, joinDetails } from '../../utils/text';

const LEAVE_QUESTION = {
  title: 'Leave this team?',
  message: 'You lose access to its projects and are signed out. Your projects pass to the admin.',
  confirmLabel: 'Leave',
  isDestructive: true,
};

function MemberCard({ member, hospitalName, onPress }) {
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <Avatar name={member.displayName} size="medium" />
        <Column isFlexible gap="xs">
          <AppText variant="rowTitle">
            {member.isCurrentUser ? `${member.displayName} (you)` : member.displayName}
          </AppText>
          <AppText variant="caption" numberOfLines={1} ellipsizeMode="middle">
            {member.email}
          </AppText>
          {member.role !== 'coordinator' && (
            <Row canWrap gap="xs">
              {member.role === 'admin' && <Badge label={ROLE_LABELS.admin} tone="info" />}
              {member.hospitalId && <Badge label={joinDetails(ROLE_LABELS.bedManager, hospitalName)} />}
            </Row>
          )}
        </Column>
        {onPress && <Icon name="ellipsis-vertical" size={18} />}
      </Row>
    </Card>
  );
}

function MemberList({ query }) {
  const team = query.data;
  const user = useCurrentUser();
  const isAdmin = user.role === 'admin';
  const getMenuOpener = useMemberMenu();
  const members = team.members.map((member) => ({ ...member, isCurrentUser: member.id === user.id }));
  const applicants = isAdmin ? members.filter((member) => member.requestedHospitalId) : [];
  const getHospitalName = (hospitalId) => team.hospitals.find(({ id }) => id === hospitalId)?.name;

  return (
    <CardList
      items={members}
      query={query}
      getSectionTitle={() => formatCount(members.length, 'member')}
      renderCard={(member) => (
        <MemberCard
          member={member}
          hospitalName={getHospitalName(member.hospitalId)}
          onPress={isAdmin ? getMenuOpener(member) : undefined}
        />
      )}
      header={
        applicants.length > 0 && (
          <>
            <SectionTitle title="To approve" />
            {applicants.map((member) => (
              <AccessRequestCard
                key={member.id}
                member={member}
                hospitalName={getHospitalName(member.requestedHospitalId)}
              />
            ))}
          </>
        )
      }
    />
  );
}

export default function MembersScreen() {
  const query = useTeam();
  const leave = useConfirmedAction(LEAVE_QUESTION, useTeamRequests().leaveTeam);
  return (
    <Screen>
      <ScreenHeader
        exit="back"
        title="Members"
        subtitle={query.data?.name}
        actions={
          <LinkButton label="Leave team" color={colors.errorText} isLoading={leave.isPending} onPress={leave.run} />
        }
      />
      <QueryContent query={query}>{() => <MemberList query={query} />}</QueryContent>
    </Screen>
  );
}
