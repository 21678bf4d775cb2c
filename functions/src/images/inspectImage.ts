import { MAX_IMAGE_BYTES, type ImageKind, type ImageMetadata, type ImageUpload, type Refusal } from '@oriole/domain';
import type { Sharp } from 'sharp';

/** A small file can declare a huge bitmap, so the decoded size has its own limit. */
const MAX_PIXEL_COUNT = 25_000_000;

// Light grey counts as ink, because downscaling fades a thin stroke.
const INK_MAX_LUMINANCE = 224;
const MIN_INK_EXTENT_PX = 24;
const MIN_INK_EXTENT_RATIO = 0.04;

const FILE_SIGNATURES: Record<ImageUpload['contentType'], Buffer> = {
  'image/jpeg': Buffer.from('ffd8ff', 'hex'),
  'image/png': Buffer.from('89504e470d0a1a0a', 'hex'),
};

export interface CheckedImage extends Pick<ImageMetadata, 'kind' | 'contentType'> {
  bytes: Buffer;
}

/** A blank signature is both an image and refused, so that a refused action can keep it. */
export type ImageInspection = { image: CheckedImage; refusal: Refusal | null } | { image: null; refusal: Refusal };

interface GreyscaleBitmap {
  data: Buffer;
  info: { width: number; height: number };
}

/** True when the bounding box of the ink is no larger than a dot. */
function isBlankSignature({ data, info: { width, height } }: GreyscaleBitmap): boolean {
  const box = { left: width, right: 0, top: height, bottom: 0 };
  data.forEach((luminance, pixelIndex) => {
    if (luminance <= INK_MAX_LUMINANCE) {
      const x = pixelIndex % width;
      const y = Math.floor(pixelIndex / width);
      box.left = Math.min(box.left, x);
      box.right = Math.max(box.right, x);
      box.top = Math.min(box.top, y);
      box.bottom = Math.max(box.bottom, y);
    }
  });
  const inkExtentPx = Math.max(box.right - box.left, box.bottom - box.top);
  return inkExtentPx < Math.max(MIN_INK_EXTENT_PX, Math.max(width, height) * MIN_INK_EXTENT_RATIO);
}

async function inspectSignature(decoder: Sharp): Promise<ImageInspection> {
  // A signature pad exports a transparent background, which hides dark ink in dark mode.
  const inkOnWhite = decoder
    .flatten({ background: 'white' })
    .resize(800, 800, { fit: 'inside', withoutEnlargement: true })
    .toColourspace('b-w');
  const bitmap = await inkOnWhite.clone().raw().toBuffer({ resolveWithObject: true });
  return {
    image: { kind: 'signature', contentType: 'image/png', bytes: await inkOnWhite.png().toBuffer() },
    refusal: isBlankSignature(bitmap) ? { code: 'signature_blank', message: 'signature has no stroke' } : null,
  };
}

function refuseImage(message: string): ImageInspection {
  return { image: null, refusal: { code: 'invalid_image', message } };
}

/** Decodes every pixel, so a truncated file is refused too. Call it before the transaction, which may be retried. */
export async function inspectImage({ contentType, base64 }: ImageUpload, kind: ImageKind): Promise<ImageInspection> {
  const bytes = Buffer.from(base64, 'base64');
  if (bytes.length > MAX_IMAGE_BYTES) {
    return refuseImage(`${kind} must be at most ${MAX_IMAGE_BYTES} bytes, received ${bytes.length}`);
  }
  // sharp also decodes SVG, TIFF and other formats, which must not reach it.
  if (bytes.indexOf(FILE_SIGNATURES[contentType]) !== 0) {
    return refuseImage(`${kind} does not begin with the file signature of ${contentType}`);
  }
  // Loaded on demand, to keep the native library out of every other function's cold start.
  const { default: sharp } = await import('sharp');
  const decoder = sharp(bytes, { limitInputPixels: MAX_PIXEL_COUNT, failOn: 'error' });
  try {
    if (kind === 'signature') {
      return await inspectSignature(decoder);
    }
    await decoder.raw().toBuffer();
    return { image: { kind, contentType, bytes }, refusal: null };
  } catch (error) {
    return refuseImage(`${kind} cannot be decoded as ${contentType}: ${String(error)}`);
  }
}
