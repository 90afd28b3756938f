import memoize from 'lodash/memoize';
import omit from 'lodash/omit';
import type {AccountApi} from '../../src/api/accountApi';
import {ApiError} from '../../src/api/ApiError';
import type {Schemas, User} from '../../src/domain/records';
import type {FakeServer} from './FakeServer';

export const FAKE_PASSWORD = 'correct password';
export const FAKE_CODE = 'ABCD-EFGH-JKLM-NPQR';
export const FAKE_TOKENS = {accessToken: 'access', refreshToken: 'refresh'};

interface AccountRows {
  /** Null for an invited user. */
  password: string | null;
  linkRequests: Schemas['MagicLinkRequest'][];
  users: Schemas['ManagedUser'][];
}

function describeUser(user: User, isPending: boolean): Schemas['ManagedUser'] {
  return {...user, isPending, isActive: true, hasOtherSites: false};
}

/** Returns the account rows of `server`, which all of its API clients share. */
export const getAccountRows = memoize((server: FakeServer): AccountRows => ({
  password: FAKE_PASSWORD,
  linkRequests: [],
  users: [describeUser(server.user, false)],
}));

export function createFakeAccountApi(server: FakeServer): AccountApi {
  const rows = getAccountRows(server);

  function authenticate(isValid: boolean): Schemas['SignInResult'] {
    if (!isValid) {
      const message = 'credentials are incorrect';
      throw new ApiError(401, {code: 'unauthorized', message, field: null});
    }
    return {
      ...FAKE_TOKENS,
      user: structuredClone(server.user),
      hasPassword: rows.password !== null,
    };
  }

  return {
    signIn: ({password}) =>
      server.respondToWrite(() => authenticate(password === rows.password)),
    requestMagicLink: request =>
      server.respondToWrite(() => void rows.linkRequests.push(request)),
    verifyMagicCode: code =>
      server.respondToWrite(() => authenticate(code === FAKE_CODE)),
    signOut: () => server.respondToWrite(() => {}),
    getPasswordState: () =>
      server.respond(() => ({requiresCurrentPassword: rows.password !== null})),
    changePassword: ({newPassword}) =>
      server.respondToWrite(() => void (rows.password = newPassword)),
    listUsers: () => server.respond(() => structuredClone(rows.users)),
    inviteUser: invitation =>
      server.respondToWrite(() => {
        const user = describeUser(omit(invitation, 'language'), true);
        rows.users.push(user);
        return structuredClone(user);
      }),
    resendInvitation: () => server.respondToWrite(() => {}),
    updateUser: (userId, changes) =>
      server.respondToWrite(() => {
        const user = rows.users.find(({id}) => id === userId)!;
        return structuredClone(Object.assign(user, changes));
      }),
  };
}
