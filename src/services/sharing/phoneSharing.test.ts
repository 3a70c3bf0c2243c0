import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { phoneSharing } from './phoneSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shares a file with the content type for each platform', async () => {
  await phoneSharing.shareFile({ uri: 'file:///cache/Mila.zip', type: 'zip', name: 'Mila.zip' });

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/Mila.zip', {
    mimeType: 'application/zip',
    UTI: 'public.zip-archive',
    dialogTitle: 'Mila.zip',
  });
});

test('shares text as the message, which both platforms keep', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await phoneSharing.shareText('Join at https://example.test/invites/1');

  expect(share).toHaveBeenCalledWith({ message: 'Join at https://example.test/invites/1' });
});
