import { StyleSheet } from 'react-native';

import AppText from '../../components/basic/AppText';
import Banner from '../../components/basic/Banner';
import IconTile from '../../components/basic/IconTile';
import Touchable from '../../components/basic/Touchable';
import CallButton from '../../components/hospitals/CallButton';
import Card from '../../components/layout/Card';
import Row from '../../components/layout/Row';
import { tones } from '../../constants/theme';
import { useCallHospital } from '../../hooks/useCallHospital';
import { useHospital } from '../../hooks/useHospitals';
import { useNowMs } from '../../hooks/useRuntime';
import { describeAcceptanceRisk } from '../../utils/callList';
import { toMatch } from '../../utils/hospitalStatus';
import { formatRecentTime } from '../../utils/time';

export default function AcceptanceCard({ project, onOpenHospital }) {
  const { hospitalId, hospitalName, acceptingClinicianName, at } = project.acceptance;
  const nowMs = useNowMs();
  const callHospital = useCallHospital(project.id);
  // A privately accepted hospital is not watched, so its status is fetched separately.
  const { data: hospital } = useHospital(hospitalId, project);
  const match =
    project.watchedHospitals.find(({ id }) => id === hospitalId) ?? (hospital && toMatch(hospital, project.bedType));
  const risk = match && project.status !== 'closed' && describeAcceptanceRisk(match, project);

  return (
    <Card style={styles.card}>
      <Row gap="md">
        <IconTile icon="checkmark-circle" tone="success" />
        <Touchable onPress={() => onOpenHospital(hospitalId)} style={styles.summary}>
          <AppText variant="strongCaption" color={tones.success.text}>
            Accepted at {formatRecentTime(at, nowMs)}
          </AppText>
          <AppText variant="cardTitle">{hospitalName}</AppText>
          {acceptingClinicianName && <AppText variant="caption">{acceptingClinicianName}</AppText>}
        </Touchable>
        {match && <CallButton hospital={match} onCall={callHospital} />}
      </Row>
      {risk && <Banner tone="warning" icon="warning" message={`${risk} Call to confirm before the patient leaves.`} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: tones.success.accent },
  summary: { flex: 1, gap: 2 },
});
