const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)\\.?';
const MONTH_NUMBER = '(?:0?[1-9]|1[0-2])';
const DAY = '(?:0?[1-9]|[12]\\d|3[01])';
const YEAR = '(?:19|20)\\d{2}';

const LABELLED_PATTERNS = [
  // The label must be followed by the start of a date, because "dob 5" is also a dose of dobutamine.
  new RegExp(
    `\\b(?:d\\.?o\\.?b|date of birth|birth ?date|born)\\W{0,4}(?:is |on )?(?:\\d{4}|\\d{1,2}[/ -]\\d|\\d{1,2}\\w{0,2}[ -]?${MONTH}|${MONTH} ?\\d)`,
    'i',
  ),
  /\b(?:mrn|mr ?#|ssn|medical record|(?:record|chart|account|acct|patient) ?(?:number|no\b|#|id\b))\W{0,3}(?:is )?[a-z]{0,3}-?\d(?:[ -]?\d){2}/i,
];

const UNLABELLED_PATTERNS = [
  new RegExp(`\\b${MONTH_NUMBER}([/.-])${DAY}\\1(?:${YEAR}|\\d{2})\\b`),
  new RegExp(`\\b${DAY}([/.-])${MONTH_NUMBER}\\1${YEAR}\\b`),
  new RegExp(`\\b${YEAR}([/-])${MONTH_NUMBER}\\1${DAY}\\b`),
  new RegExp(`\\b(?:${MONTH} ${DAY}(?:st|nd|rd|th)?,? |${DAY}[ -]${MONTH}[ -])${YEAR}\\b`, 'i'),
  /\b\d{3}-\d{2}-\d{4}\b/,
  /\d{6}/,
];

// Ordinary content of a note that an unlabelled pattern would match.
const HARMLESS_PATTERNS = [
  // A phone number with its area code, or a shorter one after its label.
  /(?:\+?\b1[ .-]?|\b)[2-9]\d{2}\)?[ .-]?[2-9]\d{2}[ .-]?\d{4}\b/g,
  /\b(?:call ?back|call|cb|pager|phone|tel|fax|ext)\W{0,3}(?:at |on )?\d+/gi,
  // Ventilator settings and scores, such as "BiPAP 12/5/40".
  /\b(?:bipap|cpap|psv?|vent|settings|apgars?|gcs)\W{0,3}\d[\d/-]*/gi,
  // Cell counts and doses, such as "platelets 150000".
  /\b(?:plts?|platelets?|wbc|ck|hcg)\W{0,3}\d+|\b\d+ ?(?:units|iu)\b/gi,
];

/** Reports whether the text looks as if it holds a date of birth or a record number. A callback number does not. */
export function containsPatientIdentifier(text) {
  const remainingText = HARMLESS_PATTERNS.reduce((result, pattern) => result.replace(pattern, ' '), text);
  return (
    LABELLED_PATTERNS.some((pattern) => pattern.test(text)) ||
    UNLABELLED_PATTERNS.some((pattern) => pattern.test(remainingText))
  );
}
