import type {Role} from './records';

const ROLE_RANKS: Record<Role, number> = {technician: 0, analyst: 1, admin: 2};

/** Operations that every role may perform are not listed. */
const MINIMUM_ROLES = {
  setLimits: 'analyst',
  setBaseline: 'analyst',
  toggleDiagnostics: 'analyst',
  editFindings: 'analyst',
  excludeAnyReading: 'analyst',
  closeAction: 'analyst',
  editTree: 'admin',
  editRoutes: 'admin',
  manageSites: 'admin',
  manageUsers: 'admin',
  importRegister: 'admin',
  deleteSyncedReading: 'admin',
} as const satisfies Record<string, Role>;

export type Permission = keyof typeof MINIMUM_ROLES;

export function hasPermission(role: Role, permission: Permission): boolean {
  return ROLE_RANKS[role] >= ROLE_RANKS[MINIMUM_ROLES[permission]];
}

export class PermissionError extends Error {}
