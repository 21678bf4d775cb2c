import { Directory, File, Paths } from 'expo-file-system';
import type { ImageFiles } from './index';

// The system may empty the cache directory, but not the document directory.
const directory = new Directory(Paths.document, 'job-images');

export const deviceImageFiles: ImageFiles = {
  async write(fileName, base64) {
    directory.create({ idempotent: true });
    new File(directory, fileName).write(base64, { encoding: 'base64' });
  },
  async read(fileName) {
    const file = new File(directory, fileName);
    return file.exists ? file.base64() : null;
  },
  async remove(fileName) {
    const file = new File(directory, fileName);
    if (file.exists) {
      file.delete();
    }
  },
};
