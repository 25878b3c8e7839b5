import AppText from '../../components/basic/AppText';
import Avatar from '../../components/basic/Avatar';
import Button from '../../components/basic/Button';
import ButtonRow from '../../components/basic/ButtonRow';
import Card from '../../components/layout/Card';
import Column from '../../components/layout/Column';
import Row from '../../components/layout/Row';
import { useAction } from '../../hooks/useAction';
import { useTeamRequests } from '../../hooks/useTeam';

export default function AccessRequestCard({ member, hospitalName }) {
  const { approveBedManager, revokeBedManager } = useTeamRequests();
  const approve = useAction(() => approveBedManager(member.id, member.requestedHospitalId));
  // Approving a manager's current hospital again drops their request and keeps the access that they have.
  const deny = useAction(() =>
    member.hospitalId ? approveBedManager(member.id, member.hospitalId) : revokeBedManager(member.id),
  );
  return (
    <Card>
      <Row gap="md">
        <Avatar name={member.displayName} size="medium" />
        <Column isFlexible accessible>
          <AppText variant="rowTitle">{member.displayName}</AppText>
          <AppText variant="caption">Asks to publish beds for {hospitalName}</AppText>
        </Column>
      </Row>
      <ButtonRow>
        <Button
          label="Deny"
          aria-label={`Deny ${member.displayName}`}
          variant="secondary"
          isCompact
          isLoading={deny.isPending}
          onPress={deny.run}
        />
        <Button
          label="Approve"
          aria-label={`Approve ${member.displayName}`}
          isCompact
          isLoading={approve.isPending}
          onPress={approve.run}
        />
      </ButtonRow>
    </Card>
  );
}
