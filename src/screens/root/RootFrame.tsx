import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { PlaybackObserver } from '@/components/audio/PlaybackObserver';
import { ToastHost } from '@/components/ToastHost';

import { RecoveryCodePrompt } from '../recovery/RecoveryCodePrompt';

/** The gesture, keyboard, playback and toast hosts around the root navigator. */
export function RootFrame({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        {children}
        <PlaybackObserver />
        <RecoveryCodePrompt />
        <ToastHost />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
