import { listenToNotifications, type Client } from '@oriole/client/core';
import { NOTIFICATION_TYPES, type UserNotification } from '@oriole/domain';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';
import type { PermissionStatus, PushGateway, SystemNotification, Unsubscribe } from '../types';
import { toPermissionStatus } from './permissions';

const CHANNEL_ID = 'updates';

// A notification can outlive the release that presented it, and the system drops null values from its data.
const optionalIdSchema = z.string().nullable().default(null);
const notificationSchema = z.object({
  id: z.string(),
  type: z.enum(NOTIFICATION_TYPES),
  orderId: optionalIdSchema,
  orderReference: optionalIdSchema,
  stopSeq: z.number().nullable().default(null),
  supportRequestId: optionalIdSchema,
  createdAt: z.number(),
});

async function getPermission(): Promise<PermissionStatus> {
  return toPermissionStatus(await Notifications.getPermissionsAsync());
}

async function register(channelName: string): Promise<PermissionStatus> {
  if (Platform.OS === 'android') {
    // Android 13 shows the permission prompt only once a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  const status = await getPermission();
  return status === 'granted' || status === 'blocked'
    ? status
    : toPermissionStatus(await Notifications.requestPermissionsAsync());
}

async function present({ title, body, notification }: SystemNotification): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: notification.id,
    content: { title, body, sound: true, data: { ...notification } },
    trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
  });
}

function onTap(handler: (notification: UserNotification) => void): Unsubscribe {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const { data: notification } = notificationSchema.safeParse(response?.notification.request.content.data);
    if (notification) {
      Notifications.clearLastNotificationResponse();
      handler(notification);
    }
  }
  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

/** Uses no push vendor: a Firestore listener feeds local notifications while the app's process runs. */
export function createDevicePushGateway(client: Client): PushGateway {
  // Without a handler, a notification that is presented while the app is merely inactive is dropped.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
  });
  return {
    register,
    getPermission,
    onMessage: (handler) => listenToNotifications(client, handler),
    present,
    onTap,
    dismissAll: () => Notifications.dismissAllNotificationsAsync(),
  };
}
