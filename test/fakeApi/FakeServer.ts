import {setTimeout as sleep} from 'node:timers/promises';
import {v4 as createUuid} from 'uuid';
import {ApiError, createUnreachableError} from '../../src/api/ApiError';
import type {LiveListener} from '../../src/api/liveConnection';
import type {
  CreateBodies,
  Entity,
  Role,
  ServerRecord,
  ServerRecords,
  User,
} from '../../src/domain/records';
import {getAuthorField} from '../../src/sync/recordWriter';

export function createNotFoundError(field: string, id: string): ApiError {
  return new ApiError(404, {
    code: 'not_found',
    message: `${field} ${id} was not found`,
    field,
  });
}

/** The rows behind the fake API. It checks no roles and resolves no conflicts. */
export class FakeServer {
  latencyMs = 0;
  isOffline = false;
  /** While set, every write is answered with it. */
  refusal: ApiError | null = null;

  readonly user: User;
  media = new Map<string, Uint8Array>();
  readonly liveListeners = new Set<LiveListener>();
  epoch = createUuid();
  version = 0;
  private rows = new Map<string, {entity: Entity; record: ServerRecord}>();

  constructor(role: Role = 'technician') {
    this.user = {
      id: createUuid(),
      email: `${role}@example.com`,
      displayName: `Test ${role}`,
      role,
      siteIds: [],
    };
  }

  /** Applies the latency and offline switches to a read. */
  async respond<T>(createResponse: () => T): Promise<Awaited<T>> {
    await sleep(this.latencyMs);
    if (this.isOffline) {
      throw createUnreachableError('Network Error');
    }
    return await createResponse();
  }

  /** Applies all three switches to a write. */
  respondToWrite<T>(write: () => T): Promise<Awaited<T>> {
    return this.respond(() => {
      if (this.refusal) {
        throw this.refusal;
      }
      return write();
    });
  }

  /** Sends a live update. Without this call, a phone learns of a change only when it pulls. */
  announceVersions(): void {
    const versions = Object.fromEntries(
      this.user.siteIds.map(id => [id, this.version]),
    );
    this.liveListeners.forEach(listener => listener.onVersions(versions));
  }

  /** Returns a function that restores the present rows and files, under a new epoch. */
  createBackup(): () => void {
    const {rows, media, version} = structuredClone({
      rows: [...this.rows],
      media: [...this.media],
      version: this.version,
    });
    return () => {
      this.rows = new Map(rows);
      this.media = new Map(media);
      this.version = version;
      this.epoch = createUuid();
      this.user.siteIds = this.listRecords('site').map(site => site.id);
    };
  }

  listRecords<E extends Entity>(entity: E): ServerRecords[E][] {
    return [...this.rows.values()]
      .filter(row => row.entity === entity)
      .map(row => row.record as ServerRecords[E]);
  }

  getRecord(id: string): ServerRecord {
    const row = this.rows.get(id);
    if (!row) {
      throw createNotFoundError('id', id);
    }
    return row.record;
  }

  insertRecord<E extends Entity>(
    entity: E,
    body: CreateBodies[E],
  ): ServerRecords[E] {
    if (!this.rows.has(body.id)) {
      const metadata = {
        [getAuthorField(entity)]: this.user.id,
        version: ++this.version,
        deletedAt: null,
      };
      const record = {
        siteId: body.id,
        ...body,
        ...metadata,
      } as unknown as ServerRecord;
      this.rows.set(body.id, {entity, record});
      this.user.siteIds = this.listRecords('site').map(site => site.id);
    }
    return this.getRecord(body.id) as ServerRecords[E];
  }

  updateRecord(id: string, changes: object): ServerRecord {
    return Object.assign(this.getRecord(id), changes, {
      version: ++this.version,
    });
  }
}
