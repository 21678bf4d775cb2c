import type { ImageFiles } from '@/services/driver';

export class FakeImageFiles implements ImageFiles {
  readonly contents = new Map<string, string>();

  async write(fileName: string, base64: string): Promise<void> {
    this.contents.set(fileName, base64);
  }

  async read(fileName: string): Promise<string | null> {
    return this.contents.get(fileName) ?? null;
  }

  async remove(fileName: string): Promise<void> {
    this.contents.delete(fileName);
  }
}
