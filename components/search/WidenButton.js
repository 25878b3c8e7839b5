import { RADIUS_OPTIONS_KM } from '../../constants/hospitals';
import Button from '../basic/Button';

export default function WidenButton({ maxKm, variant = 'secondary', onChangeFilters }) {
  const widerKm = RADIUS_OPTIONS_KM.find((radiusKm) => radiusKm > maxKm);
  if (!widerKm) return null;
  return (
    <Button
      label={`Widen to ${widerKm} km`}
      icon="expand-outline"
      variant={variant}
      onPress={() => onChangeFilters({ maxKm: widerKm })}
    />
  );
}
