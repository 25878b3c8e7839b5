import FacilityBadges from './FacilityBadges';
import AppText from '../../components/basic/AppText';
import Badge from '../../components/basic/Badge';
import Button from '../../components/basic/Button';
import Card from '../../components/layout/Card';
import Column from '../../components/layout/Column';
import Divider from '../../components/layout/Divider';
import Row from '../../components/layout/Row';
import SectionTitle from '../../components/layout/SectionTitle';
import { HOSPITAL_TYPE_LABELS, SPECIALTY_LABELS } from '../../constants/hospitals';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useServices } from '../../hooks/useRuntime';
import { formatPhoneNumber } from '../../utils/phone';
import { formatLocality } from '../../utils/places';
import { joinDetails, joinPhrases } from '../../utils/text';
import { showWarningToast } from '../../utils/toast';

export default function HospitalFacts({ hospital, requiredSpecialty }) {
  const { links } = useServices();
  const isNarrow = useIsNarrow();
  const openDirections = () =>
    links.openDirections(hospital).catch(() => showWarningToast('This phone has no maps app'));
  const otherSpecialties = hospital.specialties.filter((specialty) => specialty !== requiredSpecialty);

  return (
    <>
      <SectionTitle title="Specialties" />
      <Card>
        <Row canWrap>
          {hospital.specialties.includes(requiredSpecialty) && (
            <Badge label={SPECIALTY_LABELS[requiredSpecialty]} icon="checkmark" tone="info" />
          )}
          {otherSpecialties.map((specialty) => (
            <Badge key={specialty} label={SPECIALTY_LABELS[specialty]} />
          ))}
          {isNarrow && <FacilityBadges hospital={hospital} />}
          {hospital.specialties.length === 0 && <AppText variant="caption">No specialties are listed.</AppText>}
        </Row>
      </Card>
      <SectionTitle title="Contact" />
      <Card>
        {hospital.transferPhone && (
          <>
            <Column accessible>
              <AppText variant="rowTitle" selectable>
                {formatPhoneNumber(hospital.transferPhone)}
              </AppText>
              <AppText variant="caption">{hospital.isMainLine ? 'main line' : 'transfer center'}</AppText>
            </Column>
            <Divider />
          </>
        )}
        <Column accessible>
          <AppText variant="rowTitle">{hospital.name}</AppText>
          <AppText variant="caption" selectable>
            {joinDetails(HOSPITAL_TYPE_LABELS[hospital.type], joinPhrases(hospital.address, formatLocality(hospital)))}
          </AppText>
        </Column>
        <Button label="Directions" icon="navigate-outline" variant="secondary" isCompact onPress={openDirections} />
      </Card>
    </>
  );
}
