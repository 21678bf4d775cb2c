import type { FirebaseConnection } from '@oriole/client/core';
import { createPositionTracker } from '@/features/location-tracking/createPositionTracker';
import type { DriverServices, ImageFiles } from '@/services/driver';
import { createFakeDriverServices } from '../../fakes/driver';
import { SimulatedLocationSource } from '../../fakes/driver/SimulatedLocationSource';
import { PreviewSignaturePad } from './PreviewSignaturePad';

const previewImageFiles: ImageFiles = {
  write: async (fileName, base64) => localStorage.setItem(`file:${fileName}`, base64),
  read: async (fileName) => localStorage.getItem(`file:${fileName}`),
  remove: async (fileName) => localStorage.removeItem(`file:${fileName}`),
};

export function createPreviewDriverServices(firebase: FirebaseConnection): DriverServices {
  return {
    ...createFakeDriverServices(firebase),
    positionTracker: createPositionTracker(firebase, new SimulatedLocationSource(firebase)),
    imageFiles: previewImageFiles,
    SignaturePad: PreviewSignaturePad,
  };
}
