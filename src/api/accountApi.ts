import type {Schemas} from '../domain/records';
import type {HttpClient} from './httpClient';

export interface AccountApi {
  signIn(credentials: Schemas['Credentials']): Promise<Schemas['SignInResult']>;
  signOut(refreshToken: string): Promise<void>;
}

export function createAccountApi(client: HttpClient): AccountApi {
  return {
    signIn: data =>
      client.sendAnonymous({method: 'POST', url: '/auth/login', data}),
    signOut: refreshToken =>
      client.sendAnonymous({
        method: 'POST',
        url: '/auth/logout',
        data: {refreshToken},
      }),
  };
}
