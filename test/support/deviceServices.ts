import type { AppLifecycle, LifecycleState } from '@/services/appState/AppLifecycle';
import type { Clipboard } from '@/services/clipboard/Clipboard';

export function createTestAppLifecycle(): AppLifecycle & { setState(state: LifecycleState): void } {
  let currentState: LifecycleState = 'active';
  const listeners = new Set<(state: LifecycleState) => void>();
  return {
    getState: () => currentState,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setState(state) {
      currentState = state;
      listeners.forEach((listener) => listener(state));
    },
  };
}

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
