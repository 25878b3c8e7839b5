/** Counts code points after trimming, as the server does. */
export function countCharacters(text) {
  return [...text.trim()].length;
}

export function formatCount(count, noun) {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}

export function joinDetails(...details) {
  return details.filter(Boolean).join(' · ');
}

export function joinPhrases(...phrases) {
  return phrases.filter(Boolean).join(', ');
}

export function getInitials(name) {
  const initials = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0]);
  return (initials.length > 1 ? initials[0] + initials.at(-1) : initials.join('')).toUpperCase();
}

/** Converts a map of labels, or of objects with a label, to the options of a picker. */
export function toOptions(definitions) {
  return Object.entries(definitions).map(([value, definition]) =>
    typeof definition === 'string' ? { value, label: definition } : { value, ...definition },
  );
}
