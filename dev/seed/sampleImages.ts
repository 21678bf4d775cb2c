import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { ImageUpload } from '@oriole/domain';

function readImage(fileName: string, contentType: ImageUpload['contentType']): ImageUpload {
  return { contentType, base64: readFileSync(path.join(__dirname, 'images', fileName), 'base64') };
}

/** Drawings that stand in for what a driver photographs or has signed. */
export const SAMPLE_IMAGES = {
  signature: readImage('signature.png', 'image/png'),
  photo: readImage('photo.jpg', 'image/jpeg'),
  receipt: readImage('receipt.jpg', 'image/jpeg'),
  licence: readImage('licence.jpg', 'image/jpeg'),
  identity: readImage('identity.jpg', 'image/jpeg'),
};
