export type DevicePermission = 'bluetooth' | 'camera';

export interface Permissions {
  /** Shows the system's prompt if it still may, and returns whether access is granted. */
  requestPermission(permission: DevicePermission): Promise<boolean>;
  /** Never prompts. */
  checkPermission(permission: DevicePermission): Promise<boolean>;
  openSettings(): Promise<void>;
}
