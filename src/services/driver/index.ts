import type { Coordinate, EpochMs, ImageUpload } from '@oriole/domain';
import type { ComponentType, Ref } from 'react';
import type { PositionTracker } from '@/features/location-tracking/PositionTracker';

export interface NotificationText {
  title: string;
  body: string;
}

export interface DevicePosition extends Coordinate {
  heading: number | null;
  /** On the device's clock. */
  measuredAt: EpochMs;
}

/** Delivers positions in the foreground and in the background. */
export interface LocationSource {
  /** Starts the updates, or restarts them. Android shows `notification` while they run. */
  start(options: { intervalMs: number; notification: NotificationText }): Promise<void>;
  stop(): Promise<void>;
  /** The platform keeps the app running until the promise of `listener` settles. */
  setListener(listener: (position: DevicePosition) => Promise<void>): void;
}

/** Image files that outlast a restart. They are addressed by name, because an iOS update moves the directory. */
export interface ImageFiles {
  write(fileName: string, base64: string): Promise<void>;
  /** Resolves to null when the file does not exist. */
  read(fileName: string): Promise<string | null>;
  remove(fileName: string): Promise<void>;
}

export interface OfferAlert {
  /** Rings and vibrates, or posts `notification` in the background. Returns the function that stops it. */
  start(notification: NotificationText): () => void;
}

export interface KeepAwake {
  /** Keeps the screen on. Returns the function that releases it. */
  activate(): () => void;
}

export interface SignatureDrawing {
  /** Dark ink on a transparent background. The server flattens it on white. */
  image: ImageUpload;
  /** The points of each stroke, in dp. */
  strokes: { x: number; y: number }[][];
}

export interface SignaturePadHandle {
  clear(): void;
}

export interface SignaturePadProps {
  ref?: Ref<SignaturePadHandle>;
  onStrokeStart: () => void;
  /** Runs after each stroke, with the whole drawing. */
  onChange: (drawing: SignatureDrawing) => void;
}

export interface DriverServices {
  positionTracker: PositionTracker;
  imageFiles: ImageFiles;
  offerAlert: OfferAlert;
  keepAwake: KeepAwake;
  /** Fills its parent. */
  SignaturePad: ComponentType<SignaturePadProps>;
}
