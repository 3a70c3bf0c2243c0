import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { SheetHost } from '@/components/sheets/SheetHost';
import { RootFrame } from '@/screens/root/RootFrame';

// Puts the tabs beneath a deep-linked screen.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootRoute(): ReactNode {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <RootFrame>
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <SheetHost>{children}</SheetHost>}
      >
        <Stack.Screen name="(tabs)" />
      </Stack>
    </RootFrame>
  );
}
