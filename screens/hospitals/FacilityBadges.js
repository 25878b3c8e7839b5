import Badge from '../../components/basic/Badge';

export default function FacilityBadges({ hospital }) {
  return (
    <>
      {hospital.traumaLevel && <Badge label={`Trauma ${hospital.traumaLevel}`} />}
      {hospital.hasHelipad && <Badge label="Helipad" />}
    </>
  );
}
