import { ERROR_MESSAGES } from '../constants/errorMessages';

const UNREACHABLE_CODES = ['offline', 'timeout', 'unavailable'];

export function getErrorMessage(error) {
  return ERROR_MESSAGES[error.code] ?? ERROR_MESSAGES.internal;
}

/** The server gave no usable answer, so a write may or may not have been applied. */
export function isUnreachableError(error) {
  return UNREACHABLE_CODES.includes(error?.code);
}

export function isRefusalError(error) {
  return error?.status === 403 || error?.status === 404;
}
