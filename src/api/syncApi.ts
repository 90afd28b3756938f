import type {QueueItem} from '../database/schema';
import type {Entity, Schemas, ServerRecord} from '../domain/records';
import type {UploadPart} from '../platform/FileStore';
import type {HttpClient} from './httpClient';
import type {LiveListener} from './liveConnection';

export type Mutation = Pick<
  QueueItem,
  'mutationId' | 'entity' | 'recordId' | 'operation' | 'path' | 'body'
>;

export interface MediaUpload {
  key: string;
  siteId: string;
  file: UploadPart;
}

export interface SyncApi {
  getAccount(): Promise<Schemas['Account']>;
  getTree(siteId: string): Promise<Schemas['ChangePage']>;
  getChanges(siteId: string, since: string): Promise<Schemas['ChangePage']>;
  getHistory(
    siteId: string,
    cursor: string | null,
  ): Promise<Schemas['HistoryPage']>;
  getReading(readingId: string): Promise<Schemas['ReadingRead']>;
  listPointReadings(
    pointId: string,
    beforeId: string | null,
  ): Promise<Schemas['ReadingPage']>;
  /** Returns the record as the server now holds it. */
  sendMutation(mutation: Mutation): Promise<ServerRecord>;
  uploadMedia(upload: MediaUpload): Promise<Schemas['MediaRead']>;
  downloadMedia(key: string): Promise<Uint8Array>;
  /** Returns a function that closes the connection. */
  openLiveConnection(listener: LiveListener): () => void;
}

const METHODS = {create: 'POST', update: 'PATCH', delete: 'DELETE'};

const COLLECTION_PATHS: Record<Exclude<Entity, 'evidence'>, string> = {
  site: '/sites',
  node: '/nodes',
  point: '/points',
  route: '/routes',
  routeRun: '/route-runs',
  reading: '/readings',
  action: '/actions',
};

export function getCollectionPath(
  entity: Entity,
  record: {id: string; actionId?: string},
): string {
  return entity === 'evidence'
    ? `/actions/${record.actionId}/evidence`
    : COLLECTION_PATHS[entity];
}

export function createSyncApi(client: HttpClient): SyncApi {
  return {
    openLiveConnection: client.openLiveConnection,
    getAccount: () => client.send({url: '/account'}),
    getTree: siteId => client.send({url: `/sites/${siteId}/tree`}),
    getChanges: (siteId, since) =>
      client.send({url: `/sites/${siteId}/changes`, params: {since}}),
    getHistory: (siteId, cursor) =>
      client.send({url: `/sites/${siteId}/history`, params: {cursor}}),
    getReading: readingId => client.send({url: `/readings/${readingId}`}),
    listPointReadings: (pointId, beforeId) =>
      client.send({url: `/points/${pointId}/readings`, params: {beforeId}}),
    sendMutation: ({mutationId, operation, path, body}) =>
      client.send({
        method: METHODS[operation],
        url: path,
        data: body ?? undefined,
        headers: {'Idempotency-Key': mutationId},
      }),
    uploadMedia({key, siteId, file}) {
      const data = new FormData();
      data.append('id', key);
      data.append('siteId', siteId);
      // React Native's FormData also accepts a file's URI, which the DOM types lack.
      data.append('file', file as Blob);
      return client.send({method: 'POST', url: '/media', data});
    },
    async downloadMedia(key) {
      const content = await client.send<ArrayBuffer>({
        url: `/media/${key}`,
        responseType: 'arraybuffer',
      });
      return new Uint8Array(content);
    },
  };
}
