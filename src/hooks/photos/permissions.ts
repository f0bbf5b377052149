import type { PermissionService } from '../../services/common';

/** A permission query runs offline, and again on each return from Settings. */
export const DEVICE_QUERY_OPTIONS = { networkMode: 'always', staleTime: 0, gcTime: 0 } as const;

/** Returns whether the permission is granted. It prompts only a user who has not answered yet. */
export async function obtainPermission(service: PermissionService): Promise<boolean> {
  const status = await service.checkPermission();
  return (status === 'undetermined' ? await service.requestPermission() : status) === 'granted';
}
