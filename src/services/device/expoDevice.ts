import Constants from 'expo-constants';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import { Appearance } from 'react-native';

import type { Device } from './Device';

const MAX_DEVICE_NAME_LENGTH = 100;

export const expoDevice: Device = {
  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  // The cut can split an emoji, and the server refuses a lone surrogate.
  getName: () =>
    Constants.deviceName
      ?.trim()
      .slice(0, MAX_DEVICE_NAME_LENGTH)
      .replace(/\p{Cs}/gu, '') || 'Phone',
  getAppVersion: () => Constants.expoConfig?.version ?? '',
  openSettings: () => openSettings(),
  keepAwake(tag) {
    // Both calls reject while Android has no activity, when there is no screen to keep on.
    const activation = activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => void activation.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
  },
};
