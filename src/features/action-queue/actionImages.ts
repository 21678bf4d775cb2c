import { convertActionImages, DomainError, type ImageUpload, type JobAction } from '@oriole/domain';
import type { ImageFiles } from '@/services/driver';

const PNG_EXTENSION = '.png';
const JPEG_EXTENSION = '.jpg';

/** Returns the action with a file name in place of each image. */
export function writeActionImages(files: ImageFiles, actionId: string, action: JobAction): Promise<JobAction<string>> {
  return convertActionImages(action, async ({ contentType, base64 }, role) => {
    const fileName = `${actionId}-${role}${contentType === 'image/png' ? PNG_EXTENSION : JPEG_EXTENSION}`;
    await files.write(fileName, base64);
    return fileName;
  });
}

/** A missing file is a refusal, since no retry can bring it back. */
export function readActionImages(files: ImageFiles, action: JobAction<string>): Promise<JobAction> {
  return convertActionImages(action, async (fileName): Promise<ImageUpload> => {
    const base64 = await files.read(fileName);
    if (base64 === null) {
      throw new DomainError('invalid_image', `image file ${fileName} does not exist`);
    }
    return { contentType: fileName.endsWith(PNG_EXTENSION) ? 'image/png' : 'image/jpeg', base64 };
  });
}

export async function removeActionImages(files: ImageFiles, action: JobAction<string>): Promise<void> {
  await convertActionImages(action, (fileName) => files.remove(fileName));
}
