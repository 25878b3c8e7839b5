import { AccessibilityInfo } from 'react-native';

import { ERROR_MESSAGES } from '../../constants/errorMessages';
import { showErrorToast } from '../../utils/toast';

describe('showErrorToast', () => {
  it.each([
    ['forbidden', ERROR_MESSAGES.forbidden],
    ['unknownCode', ERROR_MESSAGES.internal],
  ])('announces the message for the code %s to screen readers', (code, expectedMessage) => {
    showErrorToast({ code });

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expectedMessage);
  });
});
