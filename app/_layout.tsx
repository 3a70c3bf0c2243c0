import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { BOTTOM_SHEET_OPTIONS, FORM_SHEET_OPTIONS } from '@/components/navigation';
import { SheetHost } from '@/components/sheets/SheetHost';
import { useLaunchRoute } from '@/hooks/useLaunchRoute';
import { useOpenMemoriesOnTap } from '@/screens/memories/useOpenMemoriesOnTap';
import { RootFrame } from '@/screens/root/RootFrame';

// Puts the tabs beneath a deep-linked screen.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootRoute(): ReactNode {
  const hasTappedReminderRef = useOpenMemoriesOnTap();
  const isLaunching = useLaunchRoute(hasTappedReminderRef);
  return (
    <RootFrame>
      <Stack
        screenOptions={{ headerShown: false, animation: isLaunching ? 'none' : 'default' }}
        screenLayout={({ children }) => <SheetHost>{children}</SheetHost>}
      >
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="profiles/new" options={FORM_SHEET_OPTIONS} />
        <Stack.Screen name="profiles/[profileId]/edit" options={FORM_SHEET_OPTIONS} />
        <Stack.Screen name="profiles/[profileId]/record" options={BOTTOM_SHEET_OPTIONS} />
        <Stack.Screen name="profiles/[profileId]/choose-word" options={FORM_SHEET_OPTIONS} />
        {/* A drag across the chart selects a month, so only the edge swipes back. */}
        <Stack.Screen
          name="profiles/[profileId]/growth"
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="paywall" options={FORM_SHEET_OPTIONS} />
        <Stack.Screen name="settings/name" options={FORM_SHEET_OPTIONS} />
        <Stack.Screen name="profiles/[profileId]/words/new" options={FORM_SHEET_OPTIONS} />
        <Stack.Screen name="words/[wordId]/edit" options={FORM_SHEET_OPTIONS} />
        <Stack.Screen name="words/[wordId]/versions/new" options={FORM_SHEET_OPTIONS} />
        <Stack.Screen name="versions/[versionId]/edit" options={FORM_SHEET_OPTIONS} />
        <Stack.Screen name="profiles/[profileId]/invite" options={FORM_SHEET_OPTIONS} />
        <Stack.Screen name="join/index" options={FORM_SHEET_OPTIONS} />
        <Stack.Screen name="join/[code]" options={FORM_SHEET_OPTIONS} />
        <Stack.Screen name="recover" options={FORM_SHEET_OPTIONS} />
        <Stack.Screen name="settings/recovery-code" options={FORM_SHEET_OPTIONS} />
      </Stack>
    </RootFrame>
  );
}
