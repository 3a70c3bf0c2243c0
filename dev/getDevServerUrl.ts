import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEV_SERVER_PORT = 4000;

/**
 * Returns the configured address, which may be plain HTTP here, or the machine that serves the
 * bundle. In the browser, `dev.serverUrl` in localStorage comes first; an empty one means none.
 */
export function getDevServerUrl(): string | null {
  const isBrowser = Platform.OS === 'web';
  const storedUrl = isBrowser ? localStorage.getItem('dev.serverUrl') : null;
  if (storedUrl !== null) return storedUrl || null;
  const bundleHost = isBrowser ? location.host : (Constants.expoConfig?.hostUri ?? 'localhost');
  const { hostname } = new URL(`http://${bundleHost}`);
  return process.env.EXPO_PUBLIC_SERVER_URL ?? `http://${hostname}:${DEV_SERVER_PORT}`;
}
