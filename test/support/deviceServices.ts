import type { Clipboard } from '@/services/clipboard/Clipboard';

import { createTestAppLifecycle } from './appLifecycle';

function createTestClipboard(): Clipboard {
  let clipboardText = '';
  return {
    readText: async () => clipboardText,
    writeText: async (text) => void (clipboardText = text),
  };
}

export function createTestDeviceServices() {
  return {
    appLifecycle: createTestAppLifecycle(),
    clipboard: createTestClipboard(),
    haptics: { play: jest.fn() },
    device: {
      setAppearance: jest.fn(),
      getName: () => 'Test phone',
      getAppVersion: () => '1.0.0',
      openSettings: jest.fn(async () => undefined),
      keepAwake: jest.fn(() => jest.fn()),
    },
  };
}
