import { useRef, useState } from 'react';

import { showErrorToast } from '@/utils/toast';

/** Wraps a handler that may be asynchronous: a double tap runs it once, and a failure shows a toast. */
export function useAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => unknown,
) {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  function runAction(...actionArguments: Arguments): void {
    if (isRunningRef.current) return;
    const result = action(...actionArguments);
    if (!(result instanceof Promise)) return;
    isRunningRef.current = true;
    setIsRunning(true);
    result.catch(showErrorToast).finally(() => {
      isRunningRef.current = false;
      setIsRunning(false);
    });
  }

  return [runAction, isRunning] as const;
}
