import { useRef, useState } from 'react';

import { useErrorReporter } from '@/providers/errorReporter';

interface ExclusiveAction {
  /** Runs `action` unless one is running already, and reports its failure. */
  runAction: (action: () => Promise<void>) => void;
  isRunning: boolean;
}

export function useExclusiveAction(): ExclusiveAction {
  const reportError = useErrorReporter();
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the state has been rendered.
  const isRunningRef = useRef(false);

  function setRunning(value: boolean): void {
    isRunningRef.current = value;
    setIsRunning(value);
  }

  function runAction(action: () => Promise<void>): void {
    if (isRunningRef.current) return;
    setRunning(true);
    action()
      .catch(reportError)
      .finally(() => setRunning(false));
  }

  return { runAction, isRunning };
}
