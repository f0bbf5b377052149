import { checkMultiple, requestMultiple, RESULTS, type Permission } from 'react-native-permissions';
import type { PermissionService } from '../services/common';

/** `permissions` are requested together, and any one of them is sufficient. */
export function createPermissionMethods(permissions: Permission[]): PermissionService {
  // Android's check cannot tell a refused permission from one that was never requested.
  let wasRefused = false;

  return {
    async checkPermission() {
      const results = Object.values(await checkMultiple(permissions));
      if (results.includes(RESULTS.GRANTED)) {
        return 'granted';
      }
      // The library's DENIED means requestable; its final refusal is BLOCKED.
      return results.includes(RESULTS.DENIED) && !wasRefused ? 'undetermined' : 'denied';
    },

    async requestPermission() {
      const results = Object.values(await requestMultiple(permissions));
      wasRefused = !results.includes(RESULTS.GRANTED);
      return wasRefused ? 'denied' : 'granted';
    },
  };
}
