import IconButton from '../basic/IconButton';

export default function CallButton({ hospital, onCall }) {
  if (!hospital.transferPhone) return null;
  return <IconButton icon="call" tone="brand" label={`Call ${hospital.name}`} onPress={() => onCall(hospital)} />;
}
