export type Unsubscribe = () => void;

/** `undetermined` means that the system prompt may still appear. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface PermissionService {
  checkPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}
