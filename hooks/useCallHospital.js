import { useCallback } from 'react';

import { useStartNote } from './useNotes';
import { useServices } from './useRuntime';
import { formatPhoneNumber } from '../utils/phone';
import { showWarningToast } from '../utils/toast';

/**
 * Returns the stable function that dials a hospital. For a project it opens the Note Editor behind the dialer,
 * so the editor is there on return, even if the app is killed during the call.
 */
export function useCallHospital(projectId) {
  const { links } = useServices();
  const startNote = useStartNote();
  return useCallback(
    async (hospital) => {
      try {
        await links.dialNumber(hospital.transferPhone);
      } catch {
        showWarningToast('The call wasn’t placed', `The number is ${formatPhoneNumber(hospital.transferPhone)}.`);
        return;
      }
      if (projectId) startNote({ projectId, hospital, mode: 'call' });
    },
    [links, projectId, startNote],
  );
}
