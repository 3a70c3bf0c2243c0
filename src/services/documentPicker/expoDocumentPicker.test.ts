import { getDocumentAsync } from 'expo-document-picker';

import { expoDocumentPicker } from './expoDocumentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('returns a copy in the cache, so that moving it leaves the original', async () => {
  const asset = { uri: 'file:///cache/1.zip', name: 'Mila.zip', lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await expoDocumentPicker.pickDocument()).toEqual({ uri: asset.uri, name: 'Mila.zip' });
  expect(getDocumentAsync).toHaveBeenCalledWith({ copyToCacheDirectory: true, base64: false });
});

test('returns null when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await expoDocumentPicker.pickDocument()).toBeNull();
});
