import {useEffect, useEffectEvent} from 'react';
import {Linking} from 'react-native';
import {parseSignInLink} from '../domain/accounts';

/** Calls `onCode` for each sign-in link that starts the app or reaches it while it runs. */
export function useSignInLink(onCode: (code: string) => void): void {
  const handleUrl = useEffectEvent((url: string | null | undefined) => {
    const code = parseSignInLink(url ?? '');
    if (code !== null) {
      onCode(code);
    }
  });
  useEffect(() => {
    void Linking.getInitialURL().then(url => handleUrl(url));
    const subscription = Linking.addEventListener('url', ({url}) =>
      handleUrl(url),
    );
    return () => subscription.remove();
  }, []);
}
