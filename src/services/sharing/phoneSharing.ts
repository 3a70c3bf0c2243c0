import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharedFileType, Sharing } from './Sharing';

const CONTENT_TYPES: Record<SharedFileType, { mimeType: string; UTI: string }> = {
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  m4a: { mimeType: 'audio/mp4', UTI: 'com.apple.m4a-audio' },
};

export const phoneSharing: Sharing = {
  shareFile: ({ uri, type, name }) =>
    shareAsync(uri, { ...CONTENT_TYPES[type], dialogTitle: name }),
  // expo-sharing accepts only files on Android.
  async shareText(message) {
    await Share.share({ message });
  },
};
