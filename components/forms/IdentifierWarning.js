import { useAnnouncement } from '../../hooks/useAnnouncement';
import { containsPatientIdentifier } from '../../utils/patientIdentifiers';
import Banner from '../basic/Banner';

const WARNING = 'This looks like a date of birth or record number. Leave out anything that identifies the patient.';

export default function IdentifierWarning({ text }) {
  const message = containsPatientIdentifier(text) ? WARNING : null;
  useAnnouncement(message);
  return message && <Banner tone="warning" icon="warning" message={message} />;
}
