import {useState} from 'react';
import {useSession} from '../../hooks/useSession';
import {loadOlderReadings} from '../../sync/olderReadings';
import {useOperation} from '../shared/useOperation';

export interface OlderReadings {
  isLoading: boolean;
  isComplete: boolean;
  errorMessage: string | null;
  /** Downloads the point's whole history, unless that is done. */
  loadHistory: () => void;
}

export function useOlderReadings(pointId: string): OlderReadings {
  const session = useSession();
  const {run, isRunning} = useOperation();
  const [isComplete, setIsComplete] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function loadHistory() {
    if (isComplete) {
      return;
    }
    run(async () => {
      setErrorMessage(null);
      await loadOlderReadings(session, pointId);
      setIsComplete(true);
    }, setErrorMessage);
  }

  return {isLoading: isRunning, isComplete, errorMessage, loadHistory};
}
