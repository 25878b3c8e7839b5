import { isCountStale } from './hospitalStatus';
import { formatPhoneNumber } from './phone';
import { diversionReasonSchema } from './schemas';
import { BED_TYPE_LABELS, DIVERSIONS, SPECIALTY_LABELS } from '../constants/hospitals';

// The Beds form is the hospital's latest status, flattened to fields such as "openBeds.icu", plus the user's edits.
// An edit is `{ value, baseValue }`, where baseValue is what the field held when the user began to change it.
// Keeping the edits apart lets them be applied to any newer status.

const BED_TYPES = Object.keys(BED_TYPE_LABELS);
const SPECIALTIES = Object.keys(SPECIALTY_LABELS);

function flattenStatus(hospital) {
  const fields = {
    diversion: hospital.diversion,
    diversionReason: hospital.diversionReason ?? '',
    transferPhone: hospital.isMainLine ? '' : formatPhoneNumber(hospital.transferPhone),
  };
  for (const bedType of BED_TYPES) {
    const unit = hospital.units.find((candidate) => candidate.bedType === bedType);
    fields[`totalBeds.${bedType}`] = unit?.totalBeds ?? 0;
    fields[`openBeds.${bedType}`] = unit?.openBeds ?? null;
  }
  for (const specialty of SPECIALTIES) {
    fields[`specialty.${specialty}`] = hospital.specialties.includes(specialty);
  }
  return fields;
}

export function getFormValues(hospital, edits) {
  const editedValues = Object.entries(edits).map(([field, edit]) => [field, edit.value]);
  return { ...flattenStatus(hospital), ...Object.fromEntries(editedValues) };
}

/** Returns the edits after `changes`. Setting a field back to its unchanged published value removes its edit. */
export function applyChanges(hospital, edits, changes) {
  const publishedValues = flattenStatus(hospital);
  const newEdits = { ...edits };
  for (const [field, value] of Object.entries(changes)) {
    const edit = { baseValue: publishedValues[field], ...edits[field], value };
    if (value === publishedValues[field] && value === edit.baseValue) delete newEdits[field];
    else newEdits[field] = edit;
  }
  return newEdits;
}

/** Keeps only the edits that the user made while `publishedEdits` were being sent. */
export function removePublishedEdits(edits, publishedEdits) {
  const laterEdits = { ...edits };
  for (const [field, publishedEdit] of Object.entries(publishedEdits)) {
    // A field without an edit was set back to its earlier value, which now differs from the published one.
    const value = edits[field] ? edits[field].value : publishedEdit.baseValue;
    if (value === publishedEdit.value) delete laterEdits[field];
    else laterEdits[field] = { value, baseValue: publishedEdit.value };
  }
  return laterEdits;
}

export function listFormUnits(values) {
  return BED_TYPES.filter((bedType) => values[`totalBeds.${bedType}`] > 0).map((bedType) => ({
    bedType,
    totalBeds: values[`totalBeds.${bedType}`],
    openBeds: values[`openBeds.${bedType}`],
  }));
}

/** Returns the message of each invalid field. */
export function validateForm(hospital, values) {
  const errors = {};
  for (const { bedType, totalBeds, openBeds } of listFormUnits(values)) {
    if (openBeds === null) errors[`openBeds.${bedType}`] = 'Enter the number of open beds';
    if (openBeds > totalBeds) errors[`openBeds.${bedType}`] = `Open beds can’t be more than the ${totalBeds} total`;
  }
  const reasonError = diversionReasonSchema.safeParse(values.diversionReason).error;
  if (values.diversion !== 'open' && reasonError) errors.diversionReason = reasonError.issues[0].message;
  if (!hospital.isMainLine && values.transferPhone.trim() === '') errors.transferPhone = 'Enter the number to call';
  return errors;
}

export function listUneditedStaleBedTypes(hospital, edits, nowMs) {
  return hospital.units
    .filter(({ bedType }) => !edits[`openBeds.${bedType}`] && !edits[`totalBeds.${bedType}`])
    .filter((unit) => isCountStale(unit.updatedAt, nowMs))
    .map((unit) => unit.bedType);
}

function describeConflict(field, publishedValue, ownValue) {
  const [name, bedType] = field.split('.');
  const label = {
    openBeds: `${BED_TYPE_LABELS[bedType]} open beds`,
    totalBeds: `${BED_TYPE_LABELS[bedType]} total beds`,
    diversion: 'Diversion',
    diversionReason: 'Reason',
    transferPhone: 'Transfer-center number',
  }[name];
  const formatValue = (value) => (name === 'diversion' ? DIVERSIONS[value].label : String(value ?? '') || 'none');
  return `${label}: now ${formatValue(publishedValue)}, yours ${formatValue(ownValue)}`;
}

/** Describes each edited field that someone else has meanwhile published with another value. */
export function describeConflicts(hospital, edits) {
  const publishedValues = flattenStatus(hospital);
  return Object.entries(edits)
    .filter(([field, edit]) => publishedValues[field] !== edit.baseValue && publishedValues[field] !== edit.value)
    .map(([field, edit]) => describeConflict(field, publishedValues[field], edit.value));
}

/** Returns the complete status to publish. An omitted unit keeps its count and its age on the server. */
export function buildStatusInput(hospital, edits, omittedBedTypes) {
  const values = getFormValues(hospital, edits);
  const removedUnits = hospital.units
    .filter(({ bedType }) => values[`totalBeds.${bedType}`] === 0)
    .map(({ bedType }) => ({ bedType, totalBeds: 0, openBeds: 0 }));
  return {
    units: [...listFormUnits(values).filter((unit) => !omittedBedTypes.includes(unit.bedType)), ...removedUnits],
    diversion: values.diversion,
    diversionReason: values.diversion === 'open' ? null : values.diversionReason.trim(),
    specialties: SPECIALTIES.filter((specialty) => values[`specialty.${specialty}`]),
    transferPhone: values.transferPhone.trim() || null,
    expectedVersion: hospital.version,
  };
}

/** Reports whether a publish whose response was lost is reflected in the reloaded hospital. */
export function isStatusPublished(hospital, input) {
  const values = flattenStatus(hospital);
  const getDigits = (phoneNumber) => (phoneNumber ?? '').replace(/\D/g, '');
  const isUnitPublished = ({ bedType, totalBeds, openBeds }) =>
    values[`totalBeds.${bedType}`] === totalBeds && (values[`openBeds.${bedType}`] ?? 0) === openBeds;
  return (
    hospital.version > input.expectedVersion &&
    input.units.every(isUnitPublished) &&
    hospital.diversion === input.diversion &&
    hospital.diversionReason === input.diversionReason &&
    SPECIALTIES.every((specialty) => values[`specialty.${specialty}`] === input.specialties.includes(specialty)) &&
    getDigits(hospital.transferPhone).endsWith(getDigits(input.transferPhone))
  );
}
