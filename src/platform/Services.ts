import type {Storage} from 'redux-persist';
import type {Api, ApiOptions} from '../api/Api';
import type {SensorLink} from '../sensors/SensorLink';
import type {DateTimePicker} from './DateTimePicker';
import type {DocumentPicker} from './DocumentPicker';
import type {FileStore} from './FileStore';
import type {NetworkMonitor} from './NetworkMonitor';
import type {Permissions} from './Permissions';
import type {PhotoPicker} from './PhotoPicker';
import type {ShareSheet} from './ShareSheet';
import type {SqlDriver} from './SqlDriver';
import type {TokenStore} from './TokenStore';

export interface Clock {
  getTime(): Date;
}

/** Everything outside the app's own code. An entry point creates it and passes it to `App`. */
export interface Services {
  openSqlDriver(name: string): Promise<SqlDriver>;
  openFileStore(name: string): Promise<FileStore>;
  createApi(options: ApiOptions): Api;
  clock: Clock;
  tokenStore: TokenStore;
  settingsStorage: Storage;
  sensorLink: SensorLink;
  networkMonitor: NetworkMonitor;
  permissions: Permissions;
  photoPicker: PhotoPicker;
  documentPicker: DocumentPicker;
  shareSheet: ShareSheet;
  DateTimePicker: DateTimePicker;
  /** Prefilled at sign-in, and the only address that may use plain HTTP. */
  defaultServerUrl: string | null;
}
