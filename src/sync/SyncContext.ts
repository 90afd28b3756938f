import type {Api} from '../api/Api';
import type {Database} from '../database/database';
import type {FileStore} from '../platform/FileStore';
import type {Clock} from '../platform/Services';

/** The resources of one user on one server. */
export interface SyncContext {
  userId: string;
  api: Api;
  database: Database;
  fileStore: FileStore;
  clock: Clock;
}
