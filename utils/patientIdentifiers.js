const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\\.?';

const LABELLED_PATTERNS = [
  /\b(?:d\.?o\.?b\.?|date of birth|birth ?date)\W{0,3}(?:is )?\w*\s?\d/i,
  /\b(?:mrn|mr ?#|ssn|medical record|(?:record|chart|account|acct|patient) ?(?:number|no\b|#|id\b))\W{0,3}(?:is )?[a-z]{0,3}\d{3}/i,
];

const UNLABELLED_PATTERNS = [
  /\b\d{1,2}([/.-])\d{1,2}\1(?:\d{4}|\d{2})\b/,
  /\b(?:19|20)\d{2}-\d{2}-\d{2}\b/,
  new RegExp(`\\b(?:${MONTH} \\d{1,2}(?:st|nd|rd|th)?,?|\\d{1,2} ${MONTH}) (?:19|20)\\d{2}\\b`, 'i'),
  /\b\d{3}-\d{2}-\d{4}\b/,
  /\d{6}/,
];

const PHONE_NUMBER_PATTERN = /(?:\+?\b1[ .-]?|\b)[2-9]\d{2}\)?[ .-]?[2-9]\d{2}[ .-]?\d{4}\b/g;

/** Reports whether the text looks as if it holds a date of birth or a record number. A callback number does not. */
export function containsPatientIdentifier(text) {
  const textWithoutPhoneNumbers = text.replace(PHONE_NUMBER_PATTERN, ' ');
  return (
    LABELLED_PATTERNS.some((pattern) => pattern.test(text)) ||
    UNLABELLED_PATTERNS.some((pattern) => pattern.test(textWithoutPhoneNumbers))
  );
}
