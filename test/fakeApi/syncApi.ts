import orderBy from 'lodash/orderBy';
import type {SyncApi} from '../../src/api/syncApi';
import type {CreateBodies, Entity, Schemas} from '../../src/domain/records';
import {createNotFoundError, type FakeServer} from './FakeServer';

export function createFakeSyncApi(server: FakeServer): SyncApi {
  const respond = <T>(createResponse: () => T) =>
    server.respond(() => structuredClone(createResponse()));

  function getChangePage(
    siteId: string,
    sinceVersion: number,
  ): Schemas['ChangePage'] {
    const list = <E extends Entity>(entity: E) =>
      server
        .listRecords(entity)
        .filter(
          record => record.siteId === siteId && record.version > sinceVersion,
        );
    return {
      records: {
        node: list('node'),
        point: list('point'),
        route: list('route'),
        routeRun: list('routeRun'),
        reading: list('reading'),
        action: list('action'),
        evidence: list('evidence'),
      },
      syncCursor: String(server.version),
      hasMore: false,
    };
  }

  return {
    getAccount: () =>
      respond(() => {
        const {user, epoch} = server;
        const {id, displayName, siteIds} = user;
        const sites = server
          .listRecords('site')
          .filter(site => siteIds.includes(site.id))
          .map(site => ({
            site,
            syncCursor: String(server.version),
            latestVersion: server.version,
          }));
        return {
          user,
          epoch,
          sites,
          members: [{id, displayName, siteIds, isActive: true}],
        };
      }),
    getTree: siteId => respond(() => getChangePage(siteId, 0)),
    getChanges: (siteId, since) =>
      respond(() => getChangePage(siteId, Number(since))),
    getHistory: siteId =>
      respond(() => ({
        records: getChangePage(siteId, Infinity).records,
        nextCursor: null,
      })),
    getReading: id =>
      respond(() => server.getRecord(id) as Schemas['ReadingRead']),
    listPointReadings: pointId =>
      respond(() => {
        const readings = server
          .listRecords('reading')
          .filter(reading => reading.pointId === pointId);
        return {readings: orderBy(readings, 'takenAt', 'desc'), hasMore: false};
      }),
    sendMutation: ({entity, recordId, operation, body}) =>
      server.respondToWrite(() =>
        structuredClone(
          operation === 'create'
            ? server.insertRecord(entity, body as CreateBodies[Entity])
            : server.updateRecord(
                recordId,
                body ?? {deletedAt: new Date().toISOString()},
              ),
        ),
      ),
    uploadMedia: ({key, file}) =>
      server.respondToWrite(async () => {
        const bytes = new Uint8Array(await (file as Blob).arrayBuffer());
        server.media.set(key, bytes);
        return {key, kind: 'photo' as const, sizeBytes: bytes.length};
      }),
    downloadMedia: key =>
      server.respond(
        () =>
          server.media.get(key) ??
          Promise.reject(createNotFoundError('key', key)),
      ),
    openLiveConnection(listener) {
      server.liveListeners.add(listener);
      return () => server.liveListeners.delete(listener);
    },
  };
}
