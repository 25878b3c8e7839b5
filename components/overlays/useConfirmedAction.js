import Dialog from './Dialog';
import { useAction } from '../../hooks/useAction';
import { useShowOverlay } from '../../hooks/useOverlay';

/** An action that runs only after the user confirms `question`, which holds the props of Dialog. */
export function useConfirmedAction(question, request) {
  const showOverlay = useShowOverlay();
  const action = useAction(request);
  return {
    isPending: action.isPending,
    async run() {
      if (await showOverlay(Dialog, question)) action.run();
    },
  };
}
