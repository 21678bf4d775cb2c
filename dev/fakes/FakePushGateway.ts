import type { UserNotification } from '@oriole/domain';
import type { PermissionStatus, PushGateway, SystemNotification } from '@/services';
import { Emitter } from './Emitter';

/** The test harness supplies messages with `deliver`, and taps with `tap`. */
export class FakePushGateway implements PushGateway {
  permission: PermissionStatus = 'undetermined';
  presentedNotifications: SystemNotification[] = [];

  private readonly messages = new Emitter<UserNotification>();
  private readonly taps = new Emitter<UserNotification>();

  onMessage = this.messages.subscribe;
  readonly deliver = this.messages.emit;
  readonly onTap = this.taps.subscribe;
  readonly tap = this.taps.emit;

  async register(): Promise<PermissionStatus> {
    if (this.permission !== 'blocked') {
      this.permission = 'granted';
    }
    return this.permission;
  }

  async getPermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  async present(systemNotification: SystemNotification): Promise<void> {
    this.presentedNotifications.push(systemNotification);
  }

  async dismissAll(): Promise<void> {
    this.presentedNotifications = [];
  }
}
