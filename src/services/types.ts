import type { Client } from '@oriole/client/core';
import type { Coordinate, EpochMs, ImageUpload, UserNotification } from '@oriole/domain';
import type { ComponentType } from 'react';
import type { DriverServices } from './driver';
import type { MapMarkerProps, MapViewProps } from './map/types';

export type Unsubscribe = () => void;

/** `denied` can be requested again; `blocked` can be granted only in the system's settings. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied' | 'blocked';

export interface AppSettings {
  version: string;
  /** The origin of the web app, without a trailing slash. */
  webAppUrl: string;
  termsUrl: string;
  privacyUrl: string;
}

export interface LocationService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Resolves to null when there is no permission, location services are off, or no fix arrives in time. */
  getCurrentPosition(): Promise<Coordinate | null>;
}

export type ImageSource = 'camera' | 'library';
export type ImagePickResult =
  { status: 'picked'; image: ImageUpload } | { status: 'cancelled' } | { status: 'permission_denied' };

export interface ImagePickerService {
  /** The image is a JPEG within `MAX_IMAGE_BYTES`. Rejects with `invalid_image` when it cannot be read. */
  pickImage(source: ImageSource): Promise<ImagePickResult>;
}

export type HapticEffect = 'selection' | 'impact' | 'success' | 'warning' | 'error';

export interface HapticsService {
  play(effect: HapticEffect): void;
}

export interface LinkService {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
  share(message: string): Promise<void>;
}

export interface NetworkService {
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface SystemNotification {
  title: string;
  body: string;
  /** Passed to the `onTap` handler. */
  notification: UserNotification;
}

export interface PushGateway {
  /** Asks for the permission to notify, unless the user has already answered. `channelName` is shown by Android. */
  register(channelName: string): Promise<PermissionStatus>;
  getPermission(): Promise<PermissionStatus>;
  /** Delivers the notifications that the signed-in user receives from now on. */
  onMessage(handler: (notification: UserNotification) => void): Unsubscribe;
  present(systemNotification: SystemNotification): Promise<void>;
  /** Also delivers the tap that launched the app. */
  onTap(handler: (notification: UserNotification) => void): Unsubscribe;
  dismissAll(): Promise<void>;
}

export interface DateTimePickerProps {
  value: EpochMs;
  minimumAt: EpochMs;
  maximumAt: EpochMs;
  /** The IANA zone in which the user reads and picks the time. */
  timeZone: string;
  onChange: (value: EpochMs) => void;
}

/** Everything that the app needs from its platform. Each entry point supplies its own set. */
export interface Services {
  client: Client;
  settings: AppSettings;
  location: LocationService;
  imagePicker: ImagePickerService;
  haptics: HapticsService;
  links: LinkService;
  network: NetworkService;
  pushGateway: PushGateway;
  splashScreen: { hide(): void };
  driver: DriverServices;
  MapView: ComponentType<MapViewProps>;
  /** Valid only as a descendant of `MapView`. */
  MapMarker: ComponentType<MapMarkerProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
