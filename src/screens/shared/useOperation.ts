import {useRef, useState} from 'react';
import {useSnackbar} from '../../components/ui';
import {useErrorMessage} from '../../hooks/useErrorMessage';

export interface OperationRunner {
  /** Runs `operation` unless one is running. A failure goes to `onError`, by default a snackbar. */
  run: (
    operation: () => Promise<unknown>,
    onError?: (message: string) => void,
  ) => void;
  isRunning: boolean;
}

export function useOperation(): OperationRunner {
  const showSnackbar = useSnackbar();
  const getErrorMessage = useErrorMessage();
  const [isRunning, setIsRunning] = useState(false);
  // State would be stale for a second tap within the same frame.
  const isLocked = useRef(false);

  function run(operation: () => Promise<unknown>, onError = showSnackbar) {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setIsRunning(true);
    void operation()
      .catch(error => onError(getErrorMessage(error)))
      .finally(() => {
        isLocked.current = false;
        setIsRunning(false);
      });
  }

  return {run, isRunning};
}
