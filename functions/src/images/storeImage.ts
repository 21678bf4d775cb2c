import { collectionPaths, type ImageMetadata, type ImagePath } from '@oriole/domain';
import type { TransactionAccess } from '../core';
import type { CheckedImage } from './inspectImage';

export function getImagePath(imageId: string): ImagePath {
  return `${collectionPaths.images}/${imageId}`;
}

export function storeImage(
  { transaction, collections }: TransactionAccess,
  image: CheckedImage,
  metadata: Omit<ImageMetadata, 'kind' | 'contentType'>,
): ImagePath {
  transaction.set(collections.images.doc(metadata.id), { ...metadata, ...image });
  return getImagePath(metadata.id);
}
