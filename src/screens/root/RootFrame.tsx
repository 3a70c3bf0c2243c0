import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ToastHost } from '@/components/ToastHost';

/** The gesture, keyboard and toast hosts around the root navigator. */
export function RootFrame({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        {children}
        <ToastHost />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
