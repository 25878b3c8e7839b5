import { StyleSheet } from 'react-native';

import Stepper from './Stepper';
import AppText from '../../components/basic/AppText';
import FieldError from '../../components/forms/FieldError';
import Column from '../../components/layout/Column';
import Row from '../../components/layout/Row';
import RowCard from '../../components/layout/RowCard';
import { BED_TYPE_LABELS } from '../../constants/hospitals';
import { colors, spacing } from '../../constants/theme';
import { useNowMs } from '../../hooks/useRuntime';
import { isCountStale } from '../../utils/hospitalStatus';
import { listFormUnits } from '../../utils/statusForm';

function UnitField({ unit, publishedUnit, error, onChange }) {
  const label = BED_TYPE_LABELS[unit.bedType];
  const publishedCount = publishedUnit?.openBeds ?? null;
  const isChanged = publishedCount !== null && publishedCount !== unit.openBeds;
  const isStale = isCountStale(publishedUnit?.updatedAt, useNowMs());
  return (
    <Column gap="sm" style={styles.row}>
      <Row isSpread canWrap>
        <Column>
          <AppText variant="rowTitle">{label}</AppText>
          <AppText variant="caption">
            of {unit.totalBeds}
            {isChanged && (
              <AppText variant="strongCaption" color={colors.primary}>
                {' '}
                · was {publishedCount}
              </AppText>
            )}
            {isStale && !isChanged && (
              <AppText variant="strongCaption" color={colors.errorText}>
                {' '}
                · stale
              </AppText>
            )}
          </AppText>
        </Column>
        <Stepper
          label={`${label} open beds`}
          value={unit.openBeds}
          max={unit.totalBeds}
          isInvalid={Boolean(error)}
          onChange={onChange}
        />
      </Row>
      {error && <FieldError message={error} />}
    </Column>
  );
}

export default function OpenBedsCard({ hospital, values, errors, onChange }) {
  const units = listFormUnits(values);
  return (
    <RowCard>
      {units.map((unit) => (
        <UnitField
          key={unit.bedType}
          unit={unit}
          publishedUnit={hospital.units.find(({ bedType }) => bedType === unit.bedType)}
          error={errors[`openBeds.${unit.bedType}`]}
          onChange={(openBeds) => onChange({ [`openBeds.${unit.bedType}`]: openBeds })}
        />
      ))}
      <AppText variant="caption" style={styles.row}>
        {units.length > 0 ? 'An open bed is staffed and unassigned.' : 'No units yet. Add them with “Edit units”.'}
      </AppText>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
