import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { getErrorMessage } from './errors';

const LONG_DURATION_MS = 7000;
const SHORT_DURATION_MS = 2500;

/** `onPress` makes the toast a link. Screen readers announce every toast. */
export function showToast({ title, detail, icon, tone, onPress, durationMs = LONG_DURATION_MS }) {
  Toast.show({ type: 'message', props: { title, detail, icon, tone, onPress }, visibilityTime: durationMs });
  AccessibilityInfo.announceForAccessibility(detail ? `${title}. ${detail}` : title);
}

export function showSuccessToast(title) {
  showToast({ title, icon: 'checkmark-circle', tone: 'success', durationMs: SHORT_DURATION_MS });
}

export function showWarningToast(title, detail) {
  showToast({ title, detail, icon: 'alert-circle', tone: 'warning' });
}

export function showErrorToast(error) {
  showToast({ title: getErrorMessage(error), icon: 'alert-circle', tone: 'danger' });
}
