import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { showErrorToast } from '../utils/toast';

/**
 * Wraps an asynchronous user action. `run` ignores a second call while one is in progress and never rejects:
 * a failure goes to `onError`, which shows a toast by default.
 */
export function useAction(action, onError = showErrorToast) {
  // isPending changes only at the next render, which is too late for a double tap.
  const isRunningRef = useRef(false);
  const mutation = useMutation({
    mutationFn: (argument) => action(argument),
    onError: (error) => onError(error),
    onSettled: () => {
      isRunningRef.current = false;
    },
  });

  function run(argument) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    mutation.mutate(argument);
  }

  return { run, isPending: mutation.isPending, error: mutation.error };
}

/** An action whose caller shows `error` beside the form instead of in a toast. */
export function useFormAction(action) {
  return useAction(action, () => {});
}
