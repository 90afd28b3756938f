import type {User} from '../domain/records';
import {hasPermission, type Permission} from '../domain/roles';
import type {Session} from '../sync/session';
import {createRequiredContext} from './createRequiredContext';

export const [SessionContext, useSession] =
  createRequiredContext<Session>('SessionContext');

export const [UserContext, useUser] =
  createRequiredContext<User>('UserContext');

export function usePermission(permission: Permission): boolean {
  return hasPermission(useUser().role, permission);
}
