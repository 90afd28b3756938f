import type {Schemas} from '../domain/records';
import type {HttpClient} from './httpClient';

export interface AccountApi {
  signIn(credentials: Schemas['Credentials']): Promise<Schemas['SignInResult']>;
  /** Resolves whether or not the address has an account. */
  requestMagicLink(request: Schemas['MagicLinkRequest']): Promise<void>;
  verifyMagicCode(code: string): Promise<Schemas['SignInResult']>;
  signOut(refreshToken: string): Promise<void>;
  getPasswordState(): Promise<Schemas['PasswordState']>;
  changePassword(change: Schemas['PasswordChange']): Promise<void>;
  listUsers(): Promise<Schemas['ManagedUser'][]>;
  inviteUser(
    invitation: Schemas['Invitation'],
  ): Promise<Schemas['ManagedUser']>;
  resendInvitation(
    userId: string,
    language: Schemas['Language'],
  ): Promise<void>;
  updateUser(
    userId: string,
    changes: Schemas['UserUpdate'],
  ): Promise<Schemas['ManagedUser']>;
}

export function createAccountApi(client: HttpClient): AccountApi {
  return {
    signIn: data =>
      client.sendAnonymous({method: 'POST', url: '/auth/login', data}),
    requestMagicLink: data =>
      client.sendAnonymous({method: 'POST', url: '/auth/magic', data}),
    verifyMagicCode: code =>
      client.sendAnonymous({
        method: 'POST',
        url: '/auth/magic/verify',
        data: {code},
      }),
    signOut: refreshToken =>
      client.sendAnonymous({
        method: 'POST',
        url: '/auth/logout',
        data: {refreshToken},
      }),
    getPasswordState: () => client.send({url: '/auth/password'}),
    changePassword: data =>
      client.send({method: 'PUT', url: '/auth/password', data}),
    listUsers: () => client.send({url: '/users'}),
    inviteUser: data =>
      client.send({method: 'POST', url: '/invitations', data}),
    resendInvitation: (userId, language) =>
      client.send({
        method: 'POST',
        url: `/users/${userId}/invitation`,
        data: {language},
      }),
    updateUser: (userId, data) =>
      client.send({method: 'PATCH', url: `/users/${userId}`, data}),
  };
}
