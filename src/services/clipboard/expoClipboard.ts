import { getStringAsync, setStringAsync } from 'expo-clipboard';

import type { Clipboard } from './Clipboard';

export const expoClipboard: Clipboard = {
  readText: () => getStringAsync(),
  writeText: async (text) => void (await setStringAsync(text)),
};
