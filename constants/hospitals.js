export const BED_TYPE_LABELS = {
  icu: 'ICU',
  stepDown: 'Step-down',
  medSurg: 'Med-surg',
  pediatric: 'Pediatric',
  nicu: 'NICU',
  psych: 'Psych',
  burn: 'Burn',
};

export const SPECIALTY_LABELS = {
  burnCare: 'Burn care',
  cardiacSurgery: 'Cardiac surgery',
  cardiology: 'Cardiology',
  criticalCare: 'Critical care',
  ecmo: 'ECMO',
  gastroenterology: 'Gastroenterology',
  generalMedicine: 'General medicine',
  generalSurgery: 'General surgery',
  neonatology: 'Neonatology',
  nephrology: 'Nephrology',
  neurosurgery: 'Neurosurgery',
  obstetrics: 'Obstetrics',
  oncology: 'Oncology',
  orthopedics: 'Orthopedics',
  pediatricCriticalCare: 'Pediatric critical care',
  pediatrics: 'Pediatrics',
  psychiatry: 'Psychiatry',
  stroke: 'Stroke',
  transplant: 'Transplant',
  trauma: 'Trauma',
  vascularSurgery: 'Vascular surgery',
};

export const HOSPITAL_TYPE_LABELS = {
  general: 'General hospital',
  criticalAccess: 'Critical access',
  children: 'Children’s hospital',
  psychiatric: 'Psychiatric',
  rehabilitation: 'Rehabilitation',
  longTermCare: 'Long-term care',
  other: 'Hospital',
};

export const DIVERSIONS = {
  open: { label: 'Open', icon: 'checkmark-circle', tone: 'success' },
  diverting: { label: 'Diverting', icon: 'warning', tone: 'warning' },
  closed: { label: 'Closed', icon: 'close-circle', tone: 'danger' },
};

export const SORT_LABELS = { distance: 'Distance', probability: 'Probability', openBeds: 'Open beds' };

export const RADIUS_OPTIONS_KM = [5, 10, 25, 50, 100, 150, 250, 500];

export const STALE_AGE_MS = 4 * 60 * 60 * 1000;

export const MAX_BED_COUNT = 999;
