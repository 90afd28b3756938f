import type {Api} from '../../src/api/Api';
import {createFakeAccountApi} from './accountApi';
import type {FakeServer} from './FakeServer';
import {createFakeJobApi} from './jobApi';
import {createFakeSyncApi} from './syncApi';

export {FakeServer} from './FakeServer';

export function createFakeApi(server: FakeServer): Api {
  return {
    ...createFakeAccountApi(server),
    ...createFakeJobApi(server),
    ...createFakeSyncApi(server),
  };
}
