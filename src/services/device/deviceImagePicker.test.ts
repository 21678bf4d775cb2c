import { MAX_IMAGE_BASE64_LENGTH } from '@oriole/domain';
import * as ImagePicker from 'expo-image-picker';
import { deviceImagePicker } from './deviceImagePicker';

const OVERSIZED_BASE64 = 'a'.repeat(MAX_IMAGE_BASE64_LENGTH + 1);

const mockResize = jest.fn();
const mockSave = jest.fn();

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      release: () => {},
      renderAsync: async () => ({ saveAsync: mockSave, release: () => {} }),
    }),
  },
}));

beforeEach(() => {
  jest.resetAllMocks();
  jest
    .mocked(ImagePicker.launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///photo.heic', width: 3000, height: 4000 }] });
});

test('compresses further until the image fits', async () => {
  mockSave.mockResolvedValueOnce({ base64: OVERSIZED_BASE64 }).mockResolvedValueOnce({ base64: 'small' });

  const result = await deviceImagePicker.pickImage('library');

  expect(result).toEqual({ status: 'picked', image: { contentType: 'image/jpeg', base64: 'small' } });
  expect(mockResize.mock.calls).toEqual([[{ height: 1600 }], [{ height: 1280 }]]);
});

test('rejects with invalid_image when no step is enough', async () => {
  mockSave.mockResolvedValue({ base64: OVERSIZED_BASE64 });

  await expect(deviceImagePicker.pickImage('library')).rejects.toMatchObject({ code: 'invalid_image' });
});

test('does not open the camera without permission', async () => {
  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({ granted: false });

  expect(await deviceImagePicker.pickImage('camera')).toEqual({ status: 'permission_denied' });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});
