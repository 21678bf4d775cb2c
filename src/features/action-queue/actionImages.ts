import { convertActionImages, type ImageUpload, type JobAction } from '@oriole/domain';
import type { ImageFiles } from '@/services/driver';

const PNG_EXTENSION = '.png';
const JPEG_EXTENSION = '.jpg';
/** One zero byte, which is not an image. */
const MISSING_IMAGE_BASE64 = 'AA==';

/** Returns the action with a file name in place of each image. */
export function writeActionImages(files: ImageFiles, actionId: string, action: JobAction): Promise<JobAction<string>> {
  return convertActionImages(action, async ({ contentType, base64 }, role) => {
    const fileName = `${actionId}-${role}${contentType === 'image/png' ? PNG_EXTENSION : JPEG_EXTENSION}`;
    await files.write(fileName, base64);
    return fileName;
  });
}

/** No retry can bring a missing file back. The server refuses its placeholder, and keeps the action for staff. */
export function readActionImages(files: ImageFiles, action: JobAction<string>): Promise<JobAction> {
  return convertActionImages(action, async (fileName): Promise<ImageUpload> => {
    const base64 = (await files.read(fileName)) ?? MISSING_IMAGE_BASE64;
    return { contentType: fileName.endsWith(PNG_EXTENSION) ? 'image/png' : 'image/jpeg', base64 };
  });
}

export async function removeActionImages(files: ImageFiles, action: JobAction<string>): Promise<void> {
  await convertActionImages(action, (fileName) => files.remove(fileName));
}
