import type { PermissionStatus } from '../types';

/** The fields that the permission responses of all Expo modules share. */
interface PermissionResponse {
  granted: boolean;
  canAskAgain: boolean;
  status: string;
}

export function toPermissionStatus({ granted, canAskAgain, status }: PermissionResponse): PermissionStatus {
  if (granted) {
    return 'granted';
  }
  if (status === 'undetermined') {
    return 'undetermined';
  }
  return canAskAgain ? 'denied' : 'blocked';
}
