import type { FirebaseConnection } from '@oriole/client/core';
import { createPositionTracker } from '@/features/location-tracking/createPositionTracker';
import type { DriverServices, NotificationText, OfferAlert } from '@/services/driver';
import { FakeImageFiles } from './FakeImageFiles';
import { FakeLocationSource } from './FakeLocationSource';
import { FakeSignaturePad } from './FakeSignaturePad';

class FakeOfferAlert implements OfferAlert {
  /** Null while silent. */
  activeNotification: NotificationText | null = null;

  start(notification: NotificationText): () => void {
    this.activeNotification = notification;
    return () => {
      this.activeNotification = null;
    };
  }
}

export interface FakeDriverServices extends DriverServices {
  locationSource: FakeLocationSource;
  imageFiles: FakeImageFiles;
  offerAlert: FakeOfferAlert;
}

export function createFakeDriverServices(firebase: FirebaseConnection): FakeDriverServices {
  const locationSource = new FakeLocationSource();
  return {
    locationSource,
    positionTracker: createPositionTracker(firebase, locationSource),
    imageFiles: new FakeImageFiles(),
    offerAlert: new FakeOfferAlert(),
    keepAwake: { activate: () => () => undefined },
    SignaturePad: FakeSignaturePad,
  };
}
