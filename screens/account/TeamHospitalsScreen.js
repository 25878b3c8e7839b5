import AppText from '../../components/basic/AppText';
import Banner from '../../components/basic/Banner';
import Button from '../../components/basic/Button';
import IconTile from '../../components/basic/IconTile';
import BottomBar from '../../components/layout/BottomBar';
import Card from '../../components/layout/Card';
import Column from '../../components/layout/Column';
import Row from '../../components/layout/Row';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import ScrollContent from '../../components/layout/ScrollContent';
import PromptSheet from '../../components/overlays/PromptSheet';
import EmptyState from '../../components/states/EmptyState';
import QueryContent from '../../components/states/QueryContent';
import { useAction } from '../../hooks/useAction';
import { useShowOverlay } from '../../hooks/useOverlay';
import { useCurrentUser } from '../../hooks/useRuntime';
import { useTeam, useTeamRequests } from '../../hooks/useTeam';
import { formatLocality } from '../../utils/places';
import { claimCodeSchema } from '../../utils/schemas';
import { formatCount, joinDetails } from '../../utils/text';

function AccessStatus({ hospitalId }) {
  const user = useCurrentUser();
  const isAdmin = user.role === 'admin';
  const { approveBedManager, requestBedManagerAccess } = useTeamRequests();
  const requestAccess = useAction(() =>
    isAdmin ? approveBedManager(user.id, hospitalId) : requestBedManagerAccess(hospitalId),
  );

  if (user.hospitalId === hospitalId)
    return <Banner tone="success" icon="checkmark-circle" message="You publish its status in the Beds tab." />;
  if (user.requestedHospitalId === hospitalId)
    return <Banner tone="warning" icon="hourglass" message="Your request is waiting for a team admin." />;
  return (
    <Button
      label={isAdmin ? 'Become its bed manager' : 'Request bed-manager access'}
      variant="secondary"
      isCompact
      isLoading={requestAccess.isPending}
      onPress={requestAccess.run}
    />
  );
}

function TeamHospitalCard({ hospital, members }) {
  const managerCount = members.filter((member) => member.hospitalId === hospital.id).length;
  return (
    <Card>
      <Row gap="md">
        <IconTile icon="business" />
        <Column isFlexible accessible>
          <AppText variant="cardTitle">{hospital.name}</AppText>
          <AppText variant="caption">
            {joinDetails(formatLocality(hospital), formatCount(managerCount, 'bed manager'))}
          </AppText>
        </Column>
      </Row>
      <AccessStatus hospitalId={hospital.id} />
    </Card>
  );
}

export default function TeamHospitalsScreen() {
  const query = useTeam();
  const showOverlay = useShowOverlay();
  const { claimHospital } = useTeamRequests();
  const isAdmin = useCurrentUser().role === 'admin';

  function enterClaimCode() {
    showOverlay(PromptSheet, {
      title: 'Claim a hospital',
      subtitle: 'Your Wardline operator issues one code per hospital.',
      inputProps: { label: 'Claim code', icon: 'key-outline', autoCapitalize: 'characters', autoCorrect: false },
      schema: claimCodeSchema,
      submitLabel: 'Claim hospital',
      onSubmit: claimHospital,
    });
  }

  const renderHospitals = ({ hospitals, members }) => (
    <ScrollContent onRefresh={query.refetch}>
      {hospitals.length === 0 && (
        <EmptyState
          icon="business-outline"
          title="No hospitals yet"
          message="To publish a hospital’s beds, a team admin enters its claim code from your Wardline operator."
        />
      )}
      {hospitals.map((hospital) => (
        <TeamHospitalCard key={hospital.id} hospital={hospital} members={members} />
      ))}
    </ScrollContent>
  );

  return (
    <Screen>
      <ScreenHeader exit="back" title="Our hospitals" subtitle="Hospitals whose status your team publishes" />
      <QueryContent query={query}>{renderHospitals}</QueryContent>
      {isAdmin && (
        <BottomBar>
          <Button label="Enter a claim code" icon="key" onPress={enterClaimCode} />
        </BottomBar>
      )}
    </Screen>
  );
}
