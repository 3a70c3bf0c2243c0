import Toast from 'react-native-toast-message';

import { describeError } from './describeError';

const DEFAULT_VISIBILITY_MS = 3000;
const EXTENDED_VISIBILITY_MS = 7000;

export interface ToastOptions {
  tone?: 'success' | 'info' | 'error';
  action?: { label: string; onPress: () => void };
}

export function showToast(message: string, { tone = 'success', action }: ToastOptions = {}): void {
  Toast.show({
    type: tone,
    text1: message,
    props: { action },
    visibilityTime: action || tone === 'error' ? EXTENDED_VISIBILITY_MS : DEFAULT_VISIBILITY_MS,
  });
}

/** `fallback` describes an error with no known cause. */
export function showFailureToast(error: unknown, fallback?: string): void {
  showToast(describeError(error, fallback), { tone: 'error' });
}

/** Takes only `error`, so that it can be passed as a mutation's `onError`. */
export function showErrorToast(error: unknown): void {
  showFailureToast(error);
}
