import {NavigationContext} from '@react-navigation/native';
import {useCallback, useContext, useEffect, useState} from 'react';
import type {Connection} from '../database/database';
import type {Session} from '../sync/session';
import {useSession} from './useSession';

export interface AsyncResult<T> {
  /** Undefined while loading and after an error. */
  data: T | undefined;
  error: unknown;
  retry: () => void;
}

interface Outcome<T> {
  key: string;
  data?: T;
  error?: unknown;
}

/** Holds the latest outcome for the inputs `args`, and hides one of earlier inputs. */
function useOutcome<T>(args: unknown[]) {
  const [attemptCount, setAttemptCount] = useState(0);
  const [outcome, setOutcome] = useState<Outcome<T> | null>(null);
  const key = JSON.stringify([attemptCount, ...args]);
  const current = outcome?.key === key ? outcome : null;
  const retry = useCallback(() => setAttemptCount(count => count + 1), []);
  return {
    key,
    setOutcome,
    result: {data: current?.data, error: current?.error, retry},
  };
}

function parseArgs<Args>(key: string): Args {
  return JSON.parse(key).slice(1);
}

/**
 * Returns the result of `query` and follows the database while its screen is in front.
 * `query` must be a module-level function, and `args` must be JSON values.
 */
export function useLiveQuery<Args extends unknown[], T>(
  query: (connection: Connection, ...args: Args) => Promise<T>,
  ...args: Args
): AsyncResult<T> {
  const {database} = useSession();
  const {key, setOutcome, result} = useOutcome<T>(args);
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    const liveQuery = database.observe(
      connection => query(connection, ...parseArgs<Args>(key)),
      {
        onResult: data => setOutcome({key, data}),
        onError: error => setOutcome({key, error}),
      },
    );
    const followFocus = () =>
      liveQuery.setPaused(navigation?.isFocused() === false);
    const removeFocusListener = navigation?.addListener('focus', followFocus);
    const removeBlurListener = navigation?.addListener('blur', followFocus);
    followFocus();
    return () => {
      removeFocusListener?.();
      removeBlurListener?.();
      liveQuery.stop();
    };
  }, [database, navigation, query, key, setOutcome]);
  return result;
}

/** Runs `load` once per value of `args`, for files and server data. The same rules apply. */
export function useSessionLoad<Args extends unknown[], T>(
  load: (session: Session, ...args: Args) => Promise<T>,
  ...args: Args
): AsyncResult<T> {
  const session = useSession();
  const {key, setOutcome, result} = useOutcome<T>(args);
  useEffect(() => {
    let isCurrent = true;
    load(session, ...parseArgs<Args>(key)).then(
      data => isCurrent && setOutcome({key, data}),
      error => isCurrent && setOutcome({key, error}),
    );
    return () => {
      isCurrent = false;
    };
  }, [session, load, key, setOutcome]);
  return result;
}
