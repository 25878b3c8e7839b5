import { StyleSheet } from 'react-native';

import AppText from '../../components/basic/AppText';
import Badge from '../../components/basic/Badge';
import MeterBar from '../../components/hospitals/MeterBar';
import Column from '../../components/layout/Column';
import Row from '../../components/layout/Row';
import RowCard from '../../components/layout/RowCard';
import { BED_TYPE_LABELS } from '../../constants/hospitals';
import { spacing, tones } from '../../constants/theme';
import { useNowMs } from '../../hooks/useRuntime';
import { getBedCountTone, isCountStale, STALE_BADGE } from '../../utils/hospitalStatus';
import { formatCount } from '../../utils/text';

function UnitRow({ unit }) {
  const isStale = isCountStale(unit.updatedAt, useNowMs());
  const tone = tones[getBedCountTone(unit.openBeds, isStale)];
  const hasCount = unit.openBeds !== null;
  return (
    <Column gap="sm" accessible style={styles.row}>
      <Row canWrap>
        <AppText variant="label" style={styles.name}>
          {BED_TYPE_LABELS[unit.bedType]}
        </AppText>
        {isStale && <Badge {...STALE_BADGE} />}
        {hasCount && (
          <AppText variant="cardTitle" color={tone.text}>
            {unit.openBeds} open
          </AppText>
        )}
        <AppText variant="caption">
          {hasCount ? `of ${unit.totalBeds}` : `${formatCount(unit.totalBeds, 'bed')} in total`}
        </AppText>
      </Row>
      {hasCount && <MeterBar fraction={unit.openBeds / unit.totalBeds} color={tone.accent} />}
    </Column>
  );
}

export default function UnitList({ units }) {
  return (
    <RowCard>
      {units.length === 0 && (
        <AppText variant="caption" style={styles.row}>
          No units are listed.
        </AppText>
      )}
      {units.map((unit) => (
        <UnitRow key={unit.bedType} unit={unit} />
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  name: { flexGrow: 1 },
});
