import { useEffect, useState } from 'react';

/** Runs `task`, which must be a stable function, on mount. A failure goes to the error boundary. */
export function useStartupTask(task) {
  const [result, setResult] = useState({ isDone: false, error: null });

  useEffect(() => {
    task().then(
      () => setResult({ isDone: true, error: null }),
      (error) => setResult({ isDone: false, error }),
    );
  }, [task]);

  if (result.error) throw result.error;
  return result.isDone;
}
