import { DomainError, MAX_IMAGE_BASE64_LENGTH, type ImageUpload } from '@oriole/domain';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { ImagePickerService, ImagePickResult, ImageSource } from '../types';

/** Tried in order until the image fits. The first keeps the small print of a licence legible. */
const COMPRESSION_STEPS = [
  { maxSide: 1600, quality: 0.7 },
  { maxSide: 1280, quality: 0.55 },
  { maxSide: 900, quality: 0.4 },
];

async function encodeJpeg(
  { uri, width, height }: ImagePicker.ImagePickerAsset,
  maxSide: number,
  quality: number,
): Promise<string | undefined> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > maxSide) {
    context.resize(width >= height ? { width: maxSide } : { height: maxSide });
  }
  const image = await context.renderAsync();
  try {
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: quality, base64: true })).base64;
  } finally {
    // Both hold a decoded bitmap until they are released or garbage-collected.
    image.release();
    context.release();
  }
}

/** Encoding again also drops the EXIF data, which includes the place where the photo was taken. */
async function compressImage(asset: ImagePicker.ImagePickerAsset): Promise<ImageUpload> {
  for (const { maxSide, quality } of COMPRESSION_STEPS) {
    const base64 = await encodeJpeg(asset, maxSide, quality);
    if (base64 && base64.length <= MAX_IMAGE_BASE64_LENGTH) {
      return { contentType: 'image/jpeg', base64 };
    }
  }
  throw new Error(`no compression step brought the image within ${MAX_IMAGE_BASE64_LENGTH} base64 characters`);
}

async function pickImage(source: ImageSource): Promise<ImagePickResult> {
  // The system's photo picker needs no permission.
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return { status: 'permission_denied' };
  }
  const launchPicker = source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  try {
    const asset = (await launchPicker({ mediaTypes: 'images' })).assets?.[0];
    return asset ? { status: 'picked', image: await compressImage(asset) } : { status: 'cancelled' };
  } catch (error) {
    throw new DomainError('invalid_image', `picking from ${source} failed: ${String(error)}`);
  }
}

export const deviceImagePicker: ImagePickerService = { pickImage };
