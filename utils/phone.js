const EXTENSION_SEPARATOR = /;ext=|ext\.?|x|#/i;
const NORTH_AMERICAN_NUMBER = /^(?:\+1)?(\d{3})(\d{3})(\d{4})$/;

function parsePhoneNumber(phoneNumber) {
  const [number, extension = ''] = phoneNumber.split(EXTENSION_SEPARATOR);
  return { number: number.replace(/[^\d+]/g, ''), extension: extension.replace(/\D/g, '') };
}

export function formatPhoneNumber(phoneNumber) {
  const { number, extension } = parsePhoneNumber(phoneNumber);
  const formattedNumber = number.replace(NORTH_AMERICAN_NUMBER, '($1) $2-$3');
  return extension ? `${formattedNumber} ext. ${extension}` : formattedNumber;
}

/** A comma makes the dialer pause before it sends the extension. */
export function buildDialUrl(phoneNumber) {
  const { number, extension } = parsePhoneNumber(phoneNumber);
  return extension ? `tel:${number},${extension}` : `tel:${number}`;
}
