import { getMatchStatus } from './hospitalStatus';
import { formatElapsedTime, formatRecentTime } from './time';
import { BED_TYPE_LABELS, SPECIALTY_LABELS } from '../constants/hospitals';
import { OUTCOMES } from '../constants/projects';

const CALLBACK_TIMEOUT_MS = 15 * 60 * 1000;

/** `project.contacts` is ordered newest first. */
export function findContact(project, hospitalId) {
  return project?.contacts.find((contact) => contact.hospitalId === hospitalId);
}

export function isCallbackOverdue(contact, nowMs) {
  return contact.outcome === 'pending' && nowMs - Date.parse(contact.at) > CALLBACK_TIMEOUT_MS;
}

export function isSeekingHospital(project) {
  return project.status !== 'accepted' && project.status !== 'closed';
}

export function getContactBadge(contact, nowMs) {
  const { label, tone } = OUTCOMES[contact.outcome];
  if (isCallbackOverdue(contact, nowMs)) {
    return { label: `No callback for ${formatElapsedTime(contact.at, nowMs)}`, icon: 'alert-circle', tone: 'danger' };
  }
  const time =
    contact.outcome === 'pending' ? formatElapsedTime(contact.at, nowMs) : formatRecentTime(contact.at, nowMs);
  return { label: `${label} ${time}`, tone };
}

/** Returns the first of the most probable matches, or undefined when none is above 0%. */
export function findMostProbable(matches, nowMs) {
  const percents = matches.map((match) => getMatchStatus(match, nowMs).percent ?? 0);
  const maxPercent = Math.max(...percents);
  return maxPercent > 0 ? matches[percents.indexOf(maxPercent)] : undefined;
}

/** Returns the most probable watched hospital that is not yet contacted, else one that did not answer. */
export function findNextHospitalToCall(project, nowMs) {
  if (!isSeekingHospital(project)) return undefined;
  const listByOutcome = (outcome) =>
    project.watchedHospitals.filter((hospital) => findContact(project, hospital.id)?.outcome === outcome);
  return findMostProbable(listByOutcome(undefined), nowMs) ?? findMostProbable(listByOutcome('noAnswer'), nowMs);
}

/** Returns why the accepting hospital may no longer be able to take the patient, or null. */
export function describeAcceptanceRisk(match, project) {
  if (match.diversion !== 'open') return `This hospital is now ${match.diversion}.`;
  if (!match.statusUpdatedAt) return null;
  if (!match.openBeds) return `This hospital now has no open ${BED_TYPE_LABELS[project.bedType]} beds.`;
  if (!match.specialties.includes(project.specialty)) {
    return `This hospital no longer lists ${SPECIALTY_LABELS[project.specialty]}.`;
  }
  return null;
}
