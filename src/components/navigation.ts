import { router, useNavigation, type NativeStackNavigationOptions } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { TRANSITION_DURATION_MS } from '@/theme';

/** For a route that renders a `BottomSheet`. */
export const BOTTOM_SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  animationDuration: TRANSITION_DURATION_MS,
  contentStyle: { backgroundColor: 'transparent' },
};

/** Android's native sheet cannot refuse a swipe-down, so `FormSheet` draws its own there. */
export const HAS_NATIVE_FORM_SHEET = Platform.OS === 'ios';

/** For a route that renders a `FormSheet`. */
export const FORM_SHEET_OPTIONS: NativeStackNavigationOptions = HAS_NATIVE_FORM_SHEET
  ? { presentation: 'modal' }
  : BOTTOM_SHEET_OPTIONS;

/**
 * Returns a function that goes to the previous screen, or to the Children tab when there is none.
 * It does nothing once the route has closed, so a double tap closes one route.
 */
export function useCloseRoute(): () => void {
  const navigation = useNavigation();
  return () => {
    if (!navigation.isFocused()) return;
    // Unlike the router's queue, this updates the focus before a second call can read it.
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace('/');
  };
}

/**
 * Calls `onClose` when another route covers this one, as a link or a notification can cause.
 * iOS then dismisses an open `Modal` without telling its owner.
 */
export function useCloseOnBlur(onClose: () => void): void {
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('blur', onClose), [navigation, onClose]);
}
