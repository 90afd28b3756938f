import AsyncStorage from '@react-native-async-storage/async-storage';
import type {Services} from '../Services';
import {NativeDateTimePicker} from './NativeDateTimePicker';
import {documentPicker} from './documentPicker';
import {openFileStore} from './fileStore';
import {createNetworkMonitor} from './networkMonitor';
import {permissions} from './permissions';
import {photoPicker} from './photoPicker';
import {createBleSensorLink} from './sensorLink';
import {shareSheet} from './shareSheet';
import {openSqlDriver} from './sqlDriver';
import {createTokenStore} from './tokenStore';

export function createNativeServices(): Omit<Services, 'createApi'> {
  return {
    openSqlDriver,
    openFileStore,
    clock: {getTime: () => new Date()},
    tokenStore: createTokenStore(),
    settingsStorage: AsyncStorage,
    sensorLink: createBleSensorLink(),
    networkMonitor: createNetworkMonitor(),
    permissions,
    photoPicker,
    documentPicker,
    shareSheet,
    DateTimePicker: NativeDateTimePicker,
    defaultServerUrl: null,
  };
}
