import {randomUUID} from 'node:crypto';
import once from 'lodash/once';
import {getServerExecutable, runCommand} from '../../scripts/commands';
import {createApi, type Api} from '../../src/api/Api';
import {getCollectionPath} from '../../src/api/syncApi';
import type {
  CreateBodies,
  Entity,
  Role,
  ServerRecords,
} from '../../src/domain/records';
import type {Tokens} from '../../src/platform/TokenStore';
import {DEMO_PASSWORD} from '../demo/logins';
import {runSql} from './postgres';

export interface Account {
  email: string;
  displayName: string;
  role: Role;
  siteIds: string[];
}

const getPasswordHash = once(() =>
  runCommand(getServerExecutable('python'), [
    '-c',
    `from trunnion.auth.passwords import password_context; print(password_context.hash("${DEMO_PASSWORD}"))`,
  ]).trim(),
);

/** Inserts a user whose password is `DEMO_PASSWORD`, without an invitation. Returns the id. */
export async function insertAccount(
  databaseName: string,
  account: Account,
): Promise<string> {
  const id = randomUUID();
  await runSql(
    databaseName,
    `INSERT INTO user_account (id, email, display_name, role, site_ids, password_hash, is_active)
     VALUES ($1, $2, $3, $4, $5, $6, true)`,
    [
      id,
      account.email,
      account.displayName,
      account.role,
      account.siteIds,
      getPasswordHash(),
    ],
  );
  return id;
}

export async function createSignedInApi(
  serverUrl: string,
  email: string,
): Promise<Api> {
  let tokens: Tokens | null = null;
  const api = createApi({
    serverUrl,
    tokenStore: {
      getTokens: async () => tokens,
      setTokens: async value => void (tokens = value),
      clearTokens: async () => void (tokens = null),
    },
  });
  tokens = await api.signIn({email, password: DEMO_PASSWORD});
  return api;
}

/** Creates a record directly on the server, without a sync queue. */
export async function postRecord<E extends Entity>(
  api: Api,
  entity: E,
  body: CreateBodies[E],
): Promise<ServerRecords[E]> {
  const record = await api.sendMutation({
    mutationId: randomUUID(),
    entity,
    recordId: body.id,
    operation: 'create',
    path: getCollectionPath(entity, body),
    body,
  });
  return record as ServerRecords[E];
}

/** Uploads a file directly to the server and returns its key. */
export async function postMedia(
  api: Api,
  siteId: string,
  bytes: Uint8Array,
): Promise<string> {
  const {key} = await api.uploadMedia({
    key: randomUUID(),
    siteId,
    file: new Blob([bytes.slice()]),
  });
  return key;
}
