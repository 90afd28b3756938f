import type {Services} from '../platform/Services';
import type {ConnectionManager} from '../sensors/connectionManager';
import {createRequiredContext} from './createRequiredContext';

export interface AppServices extends Services {
  connectionManager: ConnectionManager;
}

export const [ServicesContext, useServices] =
  createRequiredContext<AppServices>('ServicesContext');
