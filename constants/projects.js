export const PROJECT_STATUSES = {
  open: { label: 'Open', tone: 'neutral' },
  searching: { label: 'Searching', tone: 'info' },
  requested: { label: 'Requested', tone: 'warning' },
  accepted: { label: 'Accepted', tone: 'success' },
  closed: { label: 'Closed', tone: 'neutral' },
};

export const URGENCIES = {
  emergent: { label: 'Emergent', icon: 'flash', tone: 'danger' },
  urgent: { label: 'Urgent', icon: 'time', tone: 'warning' },
  routine: { label: 'Routine', tone: 'neutral' },
};

export const OUTCOMES = {
  accepted: { label: 'Accepted', icon: 'checkmark-circle-outline', tone: 'success', summary: 'Accepted by' },
  declined: { label: 'Declined', icon: 'close-circle-outline', tone: 'danger', summary: 'Declined by' },
  pending: { label: 'Pending', icon: 'hourglass-outline', tone: 'warning', summary: 'Waiting on' },
  noAnswer: { label: 'No answer', icon: 'call-outline', tone: 'neutral', summary: 'No answer from' },
};

export const DECLINE_REASON_LABELS = {
  noBed: 'No bed',
  noSpecialist: 'No specialist',
  diversion: 'Diversion',
  insurance: 'Insurance',
  other: 'Other',
};

export const VISIBILITIES = {
  private: { label: 'Private', icon: 'lock-closed', tone: 'neutral' },
  team: { label: 'Team', icon: 'people', tone: 'neutral' },
};

export const MAX_LABEL_LENGTH = 60;
export const MAX_NOTE_LENGTH = 2000;
