import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { expoPhotoLibrary } from './expoPhotoLibrary';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const PICKED_RESULT = {
  canceled: false as const,
  assets: [{ uri: 'file:///picked.heic', width: 4032, height: 3024 }],
};

test('the picker offers only images and returns the picked file', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(PICKED_RESULT);

  expect(await expoPhotoLibrary.pickPhoto()).toBe('file:///picked.heic');
  expect(launchImageLibraryAsync).toHaveBeenCalledWith({ mediaTypes: 'images', quality: 1 });
});

test('a cancelled picker returns null', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await expoPhotoLibrary.pickPhoto()).toBeNull();
});

test.each([
  [PICKED_RESULT, 'file:///picked.heic'],
  [null, null],
])('the pending result %j yields %s', async (result, expectedUri) => {
  jest.mocked(getPendingResultAsync).mockResolvedValue(result);

  expect(await expoPhotoLibrary.takePendingPhoto()).toBe(expectedUri);
});

test('a pending error is thrown', async () => {
  jest.mocked(getPendingResultAsync).mockResolvedValue({ code: 'E_READ', message: 'Unreadable' });

  await expect(expoPhotoLibrary.takePendingPhoto()).rejects.toThrow('E_READ');
});
