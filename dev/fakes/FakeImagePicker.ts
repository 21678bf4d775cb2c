import type { ImagePickerService, ImagePickResult } from '@/services';

export class FakeImagePicker implements ImagePickerService {
  result: ImagePickResult = { status: 'cancelled' };

  async pickImage(): Promise<ImagePickResult> {
    return this.result;
  }
}
