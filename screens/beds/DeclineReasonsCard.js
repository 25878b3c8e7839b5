import { StyleSheet } from 'react-native';

import AppText from '../../components/basic/AppText';
import MeterBar from '../../components/hospitals/MeterBar';
import Card from '../../components/layout/Card';
import CardHeading from '../../components/layout/CardHeading';
import Column from '../../components/layout/Column';
import Row from '../../components/layout/Row';
import { BED_TYPE_LABELS } from '../../constants/hospitals';
import { DECLINE_REASON_LABELS } from '../../constants/projects';
import { colors } from '../../constants/theme';
import { formatCount } from '../../utils/text';

function listReasonRows({ declineReasons, declinedCount }) {
  const rows = declineReasons.map(({ reason, count }) => ({ label: DECLINE_REASON_LABELS[reason], count }));
  const unexplainedCount = rows.reduce((remainingCount, row) => remainingCount - row.count, declinedCount);
  return unexplainedCount > 0 ? [...rows, { label: 'Not given', count: unexplainedCount }] : rows;
}

export default function DeclineReasonsCard({ demand, bedType }) {
  const rows = listReasonRows(demand);
  const maxCount = Math.max(...rows.map((row) => row.count));
  const requestCount = demand.acceptedCount + demand.declinedCount;
  const requestNoun = `${BED_TYPE_LABELS[bedType]} request`;
  return (
    <Card>
      <Column>
        <CardHeading title="Why transfers were declined" period="90 days" />
        <AppText variant="caption">
          {requestCount > 0
            ? `You accepted ${demand.acceptedCount} of ${formatCount(requestCount, requestNoun)}`
            : `No ${requestNoun}s have been logged`}
        </AppText>
      </Column>
      {rows.map(({ label, count }) => (
        <Row key={label} accessible>
          <AppText style={styles.reason}>{label}</AppText>
          <Column isFlexible>
            <MeterBar fraction={count / maxCount} color={colors.primary} />
          </Column>
          <AppText variant="label" style={styles.count}>
            {count}
          </AppText>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  reason: { minWidth: 100, fontSize: 14, color: colors.secondaryTextOnGrey },
  count: { minWidth: 24, textAlign: 'right' },
});
