import Dialog from './Dialog';
import { useShowOverlay } from '../../hooks/useOverlay';

const DISCARD_QUESTION = {
  title: 'Discard your changes?',
  message: 'What you entered hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** Returns the function that runs `leaveForm`, after asking when the form is edited. */
export function useDiscardGuard(isEdited) {
  const showOverlay = useShowOverlay();
  return async (leaveForm) => {
    if (!isEdited || (await showOverlay(Dialog, DISCARD_QUESTION))) leaveForm();
  };
}
