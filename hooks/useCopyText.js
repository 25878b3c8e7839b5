import { useServices } from './useRuntime';
import { showSuccessToast } from '../utils/toast';

export function useCopyText() {
  const { sharing } = useServices();
  return async (text) => {
    await sharing.copyText(text);
    showSuccessToast('Copied');
  };
}
