import {Mutex} from 'async-mutex';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {expireSession, updateUser} from '../redux/session/slice';
import {useAppDispatch} from '../redux/store';
import {openSession, type Session} from '../sync/session';
import {useServices} from './useServices';

// A session opens only after the previous one has closed its database.
const sessionMutex = new Mutex();

/** Keeps the user's session open while mounted. Throws to the error boundary if it cannot open. */
export function useOpenSession(
  serverUrl: string,
  userId: string,
): Session | null {
  const services = useServices();
  const dispatch = useAppDispatch();
  const [session, setSession] = useState<Session | null>(null);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    const opening = sessionMutex.runExclusive(() =>
      openSession(services, {
        serverUrl,
        userId,
        onUser: user => dispatch(updateUser(user)),
        onSessionExpired: () => dispatch(expireSession()),
      }),
    );
    opening.then(setSession, setError);
    return () => {
      void sessionMutex.runExclusive(() =>
        opening.then(
          openedSession => openedSession.close(),
          () => {},
        ),
      );
    };
  }, [services, dispatch, serverUrl, userId]);

  useEffect(() => {
    // Timers stop in the background, so retries that came due there start now.
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        void session?.syncLoop.requestSync();
      }
    });
    return () => subscription.remove();
  }, [session]);

  if (error) {
    throw error;
  }
  return session;
}
