import type { Coordinate } from '@oriole/domain';
import type { LocationService, PermissionStatus } from '@/services';

export class FakeLocation implements LocationService {
  permission: PermissionStatus = 'undetermined';
  /** What the user answers at the permission prompt. */
  promptAnswer: PermissionStatus = 'granted';
  position: Coordinate | null = null;

  async getPermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (this.permission === 'undetermined' || this.permission === 'denied') {
      this.permission = this.promptAnswer;
    }
    return this.permission;
  }

  async getCurrentPosition(): Promise<Coordinate | null> {
    return this.permission === 'granted' ? this.position : null;
  }
}
